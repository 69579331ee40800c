export type ProgramKind = 'skincare' | 'hair' | 'jawline' | 'style';

/** Everything that the Plan stores. */
export type StoredPlan = Record<string, never>;
