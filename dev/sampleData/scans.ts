import { measuredFaceSchema } from '../../src/services/schemas/analysis';
import type { AnalysisResponse, Scan } from '../../src/types/scan';
import analysisJson from './analysis.json';

/** The server's response for `portrait.jpg`. */
export const SAMPLE_ANALYSIS = analysisJson as AnalysisResponse;

export function createSampleScan(overrides: Partial<Scan> = {}): Scan {
  const id = overrides.id ?? 'scan-1';
  return {
    ...measuredFaceSchema.parse(SAMPLE_ANALYSIS),
    id,
    createdAt: '2027-01-11T09:30:00.000Z',
    thumbnailPath: `thumbnails/${id}.jpg`,
    ...overrides,
  };
}
