import type { LinearGradientPaint } from './layers';

/** Illustration colors. The skin is lilac so that the head implies no ethnicity. */
export const palette = {
  pink: '#FF6B9D',
  orange: '#FF6B35',
  violet: '#AE55F3',
  gold: '#FFD700',
  peach: '#FFB68F',
  amber: '#FFB054',
  champagne: '#FFDDB0',
  cream: '#FFF3EA',
  creamShade: '#EBCFD0',
  white: '#FFFFFF',
  ink: '#2A1438',
  skin: '#E6CDF2',
  skinShade: '#CFA9E6',
  skinShadow: '#B488D4',
  skinLine: '#7A4A9E',
  lip: '#D49AD0',
  upperLip: '#BC7DBE',
  hair: '#2A1438',
  hairShadow: '#190A24',
  hairMidtone: '#3A1E4E',
  hairStrand: '#6E4590',
  stubble: '#46226A',
  blush: '#FF4F8B',
  bronze: '#AD5A48',
  lipstick: '#E5194B',
  lipstickShade: '#B80F3C',
  brass: '#A5650F',
  acetate: '#1A121E',
  steel: '#5B5670',
  tortoise: '#4E2617',
  wine: '#701538',
  rose: '#B8446A',
  night: '#1F1627',
  plumLight: '#4D3560',
} as const;

function createDiagonalGradient(from: string, to: string): LinearGradientPaint {
  return { kind: 'linear', from, to, start: [0, 0], end: [1, 1] };
}

export const gradients = {
  brand: createDiagonalGradient(palette.pink, palette.orange),
  amber: createDiagonalGradient(palette.amber, palette.orange),
  orchid: createDiagonalGradient(palette.violet, palette.pink),
  coral: createDiagonalGradient('#FF9A76', '#F2569B'),
  dusk: createDiagonalGradient('#4B2472', '#2B1142'),
  muted: createDiagonalGradient('#9A82B0', '#68527E'),
} as const;
