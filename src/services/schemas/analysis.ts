import { z } from 'zod';

import type { ScanMatches } from '../../types/matches';
import { FACE_SHAPES, type PhotoWarning, type Point } from '../../types/scan';
import { HAIR_LENGTHS, HAIR_TEXTURES, SKIN_TYPES, STYLE_EXPRESSIONS } from '../../types/settings';

const PHOTO_WARNINGS = [
  'slight_turn',
  'open_mouth',
  'smiling',
  'dim_light',
  'soft_focus',
  'no_color',
  'jaw_covered',
] as const satisfies readonly PhotoWarning[];

function clamp(value: number, maximum: number): number {
  return Math.min(maximum, Math.max(0, value));
}

function isPoint(value: unknown): boolean {
  const candidate = value as Partial<Point> | null | undefined;
  return typeof candidate?.x === 'number' && typeof candidate.y === 'number';
}

const faceShape = z.enum(FACE_SHAPES);
const category = z.enum(['hair', 'glasses', 'makeup', 'beard', 'guide']);
const score = z.number().transform(value => clamp(Math.round(value), 100));
const scores = z.object({
  overall: score,
  potential: score,
  symmetry: score,
  skinQuality: score,
  jawline: score,
  cheekbones: score,
});
const range = z.object({ low: z.number(), high: z.number() });
// A scan has over 50 points, and an object schema for each would dominate a long history's launch.
const point = z.custom<Point>(isPoint);
const polyline = z.custom<Point[]>(
  value => Array.isArray(value) && value.length >= 2 && value.every(isPoint),
);

/** The fields that the server's response and a stored scan share. */
export const measuredFaceSchema = z.object({
  faceShape,
  secondShape: faceShape,
  confidence: z.number().transform(value => clamp(value, 1)),
  explanation: z.string(),
  measurements: z.object({
    faceLengthToWidth: z.number(),
    foreheadToJaw: z.number(),
    cheekboneToJaw: z.number(),
    jawAngleDeg: z.number(),
  }),
  typicalRanges: z.object({
    faceLengthToWidth: range,
    foreheadToJaw: range,
    cheekboneToJaw: range,
    jawAngleDeg: range,
  }),
  scores,
  retakeNoise: scores,
  landmarks: z.object({
    outline: polyline,
    leftPupil: point,
    rightPupil: point,
    faceLength: polyline,
    foreheadWidth: polyline,
    cheekboneWidth: polyline,
    jawWidth: polyline,
    jawAngle: polyline,
  }),
  // A newer server can add a warning; that must not fail the scan on an installed app.
  photoWarnings: z
    .array(z.string())
    .transform(names => PHOTO_WARNINGS.filter(warning => names.includes(warning))),
  modelVersion: z.string(),
});

export const recommendationSchema = z.object({
  id: z.string(),
  category,
  title: z.string(),
  reason: z.string(),
  rank: z.number(),
  shapes: z.array(faceShape),
  illustrationId: z.string(),
  detail: z.array(
    z.object({ heading: z.string(), paragraphs: z.array(z.string()), isOrdered: z.boolean() }),
  ),
  tags: z.object({
    hairTextures: z.array(z.enum(HAIR_TEXTURES)),
    hairLengths: z.array(z.enum(HAIR_LENGTHS)),
    skinTypes: z.array(z.enum(SKIN_TYPES)),
    styleExpression: z.enum(STYLE_EXPRESSIONS),
  }),
});

/** The fields that the server's response and a scan's stored matches share. */
export const matchListsSchema = z.object({
  recommendations: z.array(recommendationSchema),
  stylesToAvoid: z.array(z.object({ category, title: z.string(), reason: z.string() })),
}) satisfies z.ZodType<Omit<ScanMatches, 'scanId'>>;
