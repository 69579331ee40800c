import type { CachedEntitlement } from '../billing';
import type { CoachMessage } from '../coach';
import type { Recommendation, ScanMatches } from '../matches';
import type { Scan } from '../scan';
import type { Settings } from '../settings';
import type { PlanRepository } from './planRepository';

/**
 * Records of one type, one storage key each. A record that cannot be read is reported, omitted from
 * results and never overwritten. Every method rejects when storage fails.
 */
export interface Collection<Value> {
  list(): Promise<Value[]>;
  /** Includes the identifiers of unreadable records, and reads no values. */
  listIds(): Promise<string[]>;
  getMany(ids: string[]): Promise<Value[]>;
  get(id: string): Promise<Value | null>;
  put(value: Value): Promise<void>;
  /** Writes all of `values` or none. */
  putMany(values: Value[]): Promise<void>;
  remove(id: string): Promise<void>;
}

/** A collection of at most one record. */
export interface SingleRecord<Value> {
  get(): Promise<Value | null>;
  put(value: Value): Promise<void>;
}

export interface Repository {
  settings: SingleRecord<Settings>;
  entitlement: SingleRecord<CachedEntitlement>;
  scans: Collection<Scan>;
  /** Identified by scan ID. */
  matches: Collection<ScanMatches>;
  /** Copies, so that a saved match outlives its scan. */
  savedMatches: Collection<Recommendation>;
  /** Identified by sequence number. */
  coachMessages: Collection<CoachMessage>;
  plan: PlanRepository;
  /** Removes every key, unreadable records included. */
  clear(): Promise<void>;
}
