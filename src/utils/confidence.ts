import { BORDERLINE_CONFIDENCE } from '../config/limits';
import type { Scan } from '../types/scan';

export function isBorderline({ confidence }: Pick<Scan, 'confidence'>): boolean {
  return confidence < BORDERLINE_CONFIDENCE;
}

export function formatConfidence(confidence: number): string {
  return `${Math.round(confidence * 100)}%`;
}
