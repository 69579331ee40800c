import type { PlanRepository } from '../../types/services/planRepository';
import type { StorageContext } from './createCollection';

export function createPlanRepository(_context: StorageContext): PlanRepository {
  return { load: async () => ({}) };
}
