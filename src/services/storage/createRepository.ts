import type { Repository } from '../../types/services/repository';
import { recommendationSchema } from '../schemas/analysis';
import { createCollection, createSingleRecord, type StorageContext } from './createCollection';
import { createPlanRepository } from './createPlanRepository';
import {
  coachMessageSchema,
  entitlementSchema,
  scanMatchesSchema,
  scanSchema,
  settingsSchema,
} from './schemas';

type Collections = Omit<Repository, 'clear'>;

function createCollections(context: StorageContext): Collections {
  return {
    settings: createSingleRecord(context, 'settings', settingsSchema),
    entitlement: createSingleRecord(context, 'entitlement', entitlementSchema),
    scans: createCollection(context, { name: 'scans', schema: scanSchema, getId: scan => scan.id }),
    matches: createCollection(context, {
      name: 'matches',
      schema: scanMatchesSchema,
      getId: matches => matches.scanId,
    }),
    savedMatches: createCollection(context, {
      name: 'savedMatches',
      schema: recommendationSchema,
      getId: recommendation => recommendation.id,
    }),
    coachMessages: createCollection(context, {
      name: 'coachMessages',
      schema: coachMessageSchema,
      getId: message => String(message.sequence),
    }),
    plan: createPlanRepository(context),
  };
}

export function createRepository(context: StorageContext): Repository {
  const repository: Repository = {
    ...createCollections(context),
    async clear(): Promise<void> {
      await context.storage.clear();
      // A collection remembers its unreadable keys, and none of them exists any more.
      Object.assign(repository, createCollections(context));
    },
  };
  return repository;
}
