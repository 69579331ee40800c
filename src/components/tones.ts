import type { ColorName } from '../config/theme';

export const TONE_COLORS = {
  neutral: { foreground: 'textBody', surface: 'control' },
  accent: { foreground: 'accent', surface: 'accentSurface' },
  violet: { foreground: 'violet', surface: 'violetSurface' },
  gold: { foreground: 'gold', surface: 'goldSurface' },
  success: { foreground: 'success', surface: 'successSurface' },
  info: { foreground: 'info', surface: 'infoSurface' },
  warning: { foreground: 'warning', surface: 'warningSurface' },
  error: { foreground: 'error', surface: 'errorSurface' },
} as const satisfies Record<string, { foreground: ColorName; surface: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
