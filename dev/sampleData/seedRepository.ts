import { DEFAULT_SETTINGS } from '../../src/config/defaultSettings';
import type { CachedEntitlement } from '../../src/types/billing';
import type { CoachMessage } from '../../src/types/coach';
import type { ScanMatches } from '../../src/types/matches';
import type { Scan } from '../../src/types/scan';
import type { Repository } from '../../src/types/services/repository';
import type { Settings } from '../../src/types/settings';
import { seedPlan, type SamplePlan } from './plan';
import { SAMPLE_ANALYSIS } from './scans';

export const SAMPLE_INSTALL_ID = '7b0c5a52-3f0e-4d0b-9a53-6f1f6c1d2e44';

/** The stored data of a user who has finished onboarding. */
export interface SampleData {
  settings?: Partial<Settings>;
  scans?: Scan[];
  /** Defaults to the sample's matches for each scan. */
  matches?: ScanMatches[];
  coachMessages?: CoachMessage[];
  entitlement?: CachedEntitlement;
  plan?: SamplePlan;
}

export async function seedRepository(repository: Repository, data: SampleData): Promise<void> {
  const { scans = [], coachMessages = [] } = data;
  const { recommendations, stylesToAvoid } = SAMPLE_ANALYSIS;
  await repository.settings.put({
    ...DEFAULT_SETTINGS,
    installId: SAMPLE_INSTALL_ID,
    onboardingDone: true,
    freeScansUsed: Math.min(scans.length, 1),
    ...data.settings,
  });
  await repository.scans.putMany(scans);
  await repository.matches.putMany(
    data.matches ?? scans.map(scan => ({ scanId: scan.id, recommendations, stylesToAvoid })),
  );
  await repository.coachMessages.putMany(coachMessages);
  if (data.entitlement) {
    await repository.entitlement.put(data.entitlement);
  }
  if (data.plan) {
    await seedPlan(repository.plan, data.plan);
  }
}
