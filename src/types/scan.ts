import type { ApiSchemas } from './api';

export type AnalysisResponse = ApiSchemas['AnalysisResponse'];
export type FaceShape = ApiSchemas['FaceShape'];
export type Scores = ApiSchemas['Scores'];
export type ScoreName = keyof Scores;
export type Measurements = ApiSchemas['Measurements'];
export type MeasurementName = keyof Measurements;
export type Landmarks = ApiSchemas['Landmarks'];
export type Point = ApiSchemas['Point'];
export type PhotoWarning = ApiSchemas['PhotoWarning'];

export const FACE_SHAPES = [
  'oval',
  'round',
  'square',
  'heart',
  'diamond',
  'oblong',
  'triangle',
] as const satisfies readonly FaceShape[];

export const SCORE_NAMES = [
  'overall',
  'potential',
  'symmetry',
  'skinQuality',
  'jawline',
  'cheekbones',
] as const satisfies readonly ScoreName[];

export const MEASUREMENT_NAMES = [
  'faceLengthToWidth',
  'foreheadToJaw',
  'cheekboneToJaw',
  'jawAngleDeg',
] as const satisfies readonly MeasurementName[];

export interface Scan extends Omit<AnalysisResponse, 'recommendations' | 'stylesToAvoid'> {
  id: string;
  /** ISO 8601, in UTC. */
  createdAt: string;
  /** Relative to app storage, whose absolute path changes when iOS updates the app. */
  thumbnailPath: string;
}
