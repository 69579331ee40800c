import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../config/theme';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ name, tone = 'accent', size = 40 }: IconDiscProps): ReactElement {
  const { foreground, surface } = TONE_COLORS[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[surface] }]}>
      <Icon name={name} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule },
});
