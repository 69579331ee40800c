import { bobStyles } from './bobStyles';
import { braidedStyles } from './braidedStyles';
import { curlyStyles } from './curlyStyles';
import { longStyles } from './longStyles';
import { shortStyles } from './shortStyles';
import type { Hairstyle } from './strands';

export const hairstylesById: Record<string, () => Hairstyle> = {
  ...shortStyles,
  ...bobStyles,
  ...longStyles,
  ...curlyStyles,
  ...braidedStyles,
};
