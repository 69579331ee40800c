import type { ReactElement } from 'react';
import { CircularProgress } from 'react-native-circular-progress';

import { colors, type ColorName } from '../config/theme';
import { AppText } from './AppText';

interface ProgressRingProps {
  /** From 0 to 100. */
  percent: number;
  size: number;
  /** The text in the center. Defaults to `percent`. */
  text?: string;
  color?: ColorName;
}

/** Its container carries the accessibility label, since the ring alone names nothing. */
export function ProgressRing({
  percent,
  size,
  text = String(percent),
  color = 'accent',
}: ProgressRingProps): ReactElement {
  const fontSize = Math.round(size * (text.length > 3 ? 0.22 : 0.3));
  return (
    <CircularProgress
      size={size}
      width={Math.max(4, Math.round(size / 13))}
      fill={percent}
      rotation={0}
      lineCap="round"
      tintColor={colors[color]}
      backgroundColor={colors.control}
    >
      {() => (
        <AppText
          variant="title"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}
        >
          {text}
        </AppText>
      )}
    </CircularProgress>
  );
}
