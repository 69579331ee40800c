export const colors = {
  background: '#131313',
  /** The background at zero opacity. iOS blends `transparent` through black. */
  backgroundClear: 'rgba(19, 19, 19, 0)',
  sheet: '#1C1C1C',
  card: '#212121',
  control: 'rgba(255, 255, 255, 0.1)',
  border: 'rgba(255, 255, 255, 0.1)',
  borderStrong: 'rgba(255, 255, 255, 0.42)',
  imagePlaceholder: '#2A2A2A',
  tabBar: '#242424',
  shadow: 'rgba(0, 0, 0, 0.45)',
  clear: 'transparent',

  text: '#FFFFFF',
  textBody: 'rgba(255, 255, 255, 0.84)',
  textMuted: 'rgba(255, 255, 255, 0.64)',
  /** Text and icons on a gradient, on gold and on white. */
  textOnAccent: '#131313',

  accent: '#FF6B9D',
  accentSurface: 'rgba(255, 107, 157, 0.12)',
  accentBorder: 'rgba(255, 107, 157, 0.36)',
  orange: '#FF8E53',
  violet: '#C58BFF',
  violetSurface: 'rgba(174, 85, 243, 0.16)',
  gold: '#FFD700',
  goldSurface: 'rgba(255, 215, 0, 0.1)',
  goldBorder: 'rgba(255, 215, 0, 0.32)',
  success: '#7BD389',
  successSurface: 'rgba(102, 187, 106, 0.14)',
  info: '#7CC4EC',
  infoSurface: 'rgba(103, 184, 227, 0.14)',
  warning: '#FFB74D',
  warningSurface: 'rgba(255, 167, 38, 0.12)',
  error: '#F7819F',
  errorSurface: 'rgba(240, 98, 146, 0.12)',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  primary: ['#FF6B9D', '#FF6B35'],
  summary: ['#FF6B9D', '#FF8E53'],
  brand: ['#FF6C9F', '#AE55F3'],
  /** A faint brand tint for the background of a hero card. */
  glow: ['#3A2029', '#1F1B1D'],
  fadeToBackground: [colors.backgroundClear, colors.background],
} as const;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  section: 28,
} as const;

export const radii = { sm: 8, md: 12, lg: 16, card: 20, sheet: 24, capsule: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  headerHeight: 60,
  tabBarHeight: 64,
  tabBarMaxWidth: 360,
  /** Screens shorter than this use smaller illustrations. */
  compactScreenHeight: 700,
} as const;

export const opacities = { pressed: 0.72, disabled: 0.45 } as const;

export const durationsMs = { fade: 200, transition: 250 } as const;

export const fontFamilies = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
} as const;

export const typography = {
  display: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 34,
    lineHeight: 42,
    letterSpacing: -0.8,
  },
  headline: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 26,
    lineHeight: 33,
    letterSpacing: -0.5,
  },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  section: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  cardTitle: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 17 },
  micro: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 15 },
} as const;

export type TextVariant = keyof typeof typography;

/**
 * The largest system text scale applied to `fontSize`. Reading text doubles; headings are already
 * large, and 11 pt labels sit in controls of fixed size.
 */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize <= typography.micro.fontSize) {
    return 1.1;
  }
  if (fontSize >= typography.headline.fontSize) {
    return 1.3;
  }
  return fontSize >= typography.section.fontSize ? 1.6 : 2;
}
