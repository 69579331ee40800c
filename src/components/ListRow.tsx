import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  /** Makes the whole row a button with a chevron. */
  onPress?: () => void;
  trailing?: ReactNode;
}

export function ListRow({
  icon,
  title,
  detail,
  tone = 'neutral',
  onPress,
  trailing,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && <IconDisc name={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="cardTitle" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {detail && <AppText variant="detail">{detail}</AppText>}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="textMuted" />)}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable aria-label={title} accessibilityHint={detail} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
