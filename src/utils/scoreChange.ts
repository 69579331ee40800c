import type { Scan, ScoreName } from '../types/scan';

export interface ScoreChange {
  /** Newer minus older. */
  delta: number;
  /** False when a retake alone commonly produces a difference this large. */
  isClear: boolean;
}

export function calculateScoreChange(older: Scan, newer: Scan, name: ScoreName): ScoreChange {
  const delta = newer.scores[name] - older.scores[name];
  const retakeNoise = Math.max(older.retakeNoise[name], newer.retakeNoise[name]);
  return { delta, isClear: Math.abs(delta) > retakeNoise };
}

/** "+4", "−3" or "0". */
export function formatDelta(delta: number): string {
  if (delta === 0) {
    return '0';
  }
  return delta > 0 ? `+${delta}` : `−${-delta}`;
}
