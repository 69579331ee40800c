import type { ApiSchemas } from './api';

export type Category = ApiSchemas['Category'];
export type Recommendation = ApiSchemas['Recommendation'];
export type StyleToAvoid = ApiSchemas['StyleToAvoid'];

/** A category, or the user's saved matches. */
export type MatchSection = Category | 'saved';

/** The matches of one scan. They are stored apart from it and loaded on demand. */
export interface ScanMatches {
  scanId: string;
  recommendations: Recommendation[];
  stylesToAvoid: StyleToAvoid[];
}
