import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface FootnoteProps {
  icon: IconName;
  text: string;
}

export function Footnote({ icon, text }: FootnoteProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color="textMuted" />
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
