import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../config/theme';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  detail: string;
  isOn: boolean;
  onToggle: () => void;
}

/** A list row that is one switch, so the whole row is the touch target. */
export function SwitchRow({ isOn, onToggle, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.detail}
      onPress={onToggle}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: spacing.xxs,
    borderRadius: radii.capsule,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.capsule, backgroundColor: colors.text },
});
