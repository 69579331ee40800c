import type { StoredPlan } from '../plan';

export interface PlanRepository {
  load(): Promise<StoredPlan>;
}
