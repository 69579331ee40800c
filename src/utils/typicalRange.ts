import { RANGE_POSITION_TEXTS, type RangePosition } from '../config/resultText';
import type { ApiSchemas } from '../types/api';
import type { MeasurementName } from '../types/scan';
import { formatMeasurement } from './format';

/** The share of the scale that the typical range takes, in its middle. */
export const TYPICAL_BAND_FRACTION = 0.4;

interface MeasurementDescription {
  valueText: string;
  lowText: string;
  highText: string;
  positionText: string;
  /** Where the value sits on the scale, from 0 to 1. A value beyond the scale stays at its end. */
  markerFraction: number;
}

function getRangePosition(value: number, low: number, high: number): RangePosition {
  if (value < low) {
    return 'below';
  }
  return value > high ? 'above' : 'within';
}

function getMarkerFraction(value: number, low: number, high: number): number {
  const offset = (value - (low + high) / 2) / Math.max(high - low, Number.EPSILON);
  return Math.min(1, Math.max(0, 0.5 + offset * TYPICAL_BAND_FRACTION));
}

export function describeMeasurement(
  name: MeasurementName,
  value: number,
  range: ApiSchemas['Range'],
): MeasurementDescription {
  const valueText = formatMeasurement(name, value);
  const lowText = formatMeasurement(name, range.low);
  const highText = formatMeasurement(name, range.high);
  // The rounded values decide, so that the wording and the marker agree with the numbers shown.
  const shownValues = [parseFloat(valueText), parseFloat(lowText), parseFloat(highText)] as const;
  return {
    valueText,
    lowText,
    highText,
    positionText: RANGE_POSITION_TEXTS[name][getRangePosition(...shownValues)],
    markerFraction: getMarkerFraction(...shownValues),
  };
}
