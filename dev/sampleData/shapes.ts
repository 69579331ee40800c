import type { AnalysisResponse, FaceShape, MeasurementName } from '../../src/types/scan';
import { MEASUREMENT_NAMES } from '../../src/types/scan';
import { SAMPLE_ANALYSIS } from './scans';

interface CannedShape extends Pick<AnalysisResponse, 'secondShape' | 'confidence' | 'explanation'> {
  /** Each measurement's distance from the middle of its typical range, in widths of that range. */
  offsets: Partial<Record<MeasurementName, number>>;
}

const CANNED_SHAPES: Record<FaceShape, CannedShape> = {
  oval: {
    secondShape: 'heart',
    confidence: 0.86,
    offsets: { faceLengthToWidth: 0.3, jawAngleDeg: 0.2 },
    explanation: 'Your face is a little longer than it is wide, and it tapers gently to the chin.',
  },
  round: {
    secondShape: 'square',
    confidence: 0.78,
    offsets: { faceLengthToWidth: -0.9, jawAngleDeg: 0.6 },
    explanation: 'Your face is close in length and width, with a soft curve along the jaw.',
  },
  square: {
    secondShape: 'round',
    confidence: 0.91,
    offsets: { faceLengthToWidth: -0.6, cheekboneToJaw: -0.7, jawAngleDeg: -1 },
    explanation: 'Your jaw is nearly as wide as your cheekbones, and it turns at a clear corner.',
  },
  heart: {
    secondShape: 'oval',
    confidence: 0.44,
    offsets: { foreheadToJaw: 0.7, cheekboneToJaw: 0.4 },
    explanation: 'Your forehead is wider than your jaw, and your face narrows toward the chin.',
  },
  diamond: {
    secondShape: 'heart',
    confidence: 0.67,
    offsets: { foreheadToJaw: -0.3, cheekboneToJaw: 1 },
    explanation: 'Your cheekbones are the widest point, with a narrower forehead and jaw.',
  },
  oblong: {
    secondShape: 'oval',
    confidence: 0.95,
    offsets: { faceLengthToWidth: 1.4, cheekboneToJaw: -0.3 },
    explanation: 'Your face is clearly longer than it is wide, with fairly straight sides.',
  },
  triangle: {
    secondShape: 'square',
    confidence: 0.58,
    offsets: { foreheadToJaw: -1.1, cheekboneToJaw: -0.6 },
    explanation: 'Your jaw is wider than your forehead, so your face broadens toward the base.',
  },
};

/** The sample analysis, relabeled as `faceShape` with measurements to match. Heart is borderline. */
export function createCannedAnalysis(faceShape: FaceShape): AnalysisResponse {
  const { offsets, ...description } = CANNED_SHAPES[faceShape];
  const measurements = { ...SAMPLE_ANALYSIS.measurements };
  for (const name of MEASUREMENT_NAMES) {
    const { low, high } = SAMPLE_ANALYSIS.typicalRanges[name];
    measurements[name] = (low + high) / 2 + (offsets[name] ?? 0) * (high - low);
  }
  return { ...SAMPLE_ANALYSIS, ...description, faceShape, measurements, photoWarnings: [] };
}
