import type { PlanRepository } from '../../src/types/services/planRepository';

export type SamplePlan = Record<string, never>;

export async function seedPlan(_repository: PlanRepository, _plan: SamplePlan): Promise<void> {}
