import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  subtitle?: string;
  /** A text button or badge at the end of the title row. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, subtitle, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="section" role="heading">
            {title}
          </AppText>
          {subtitle && <AppText variant="detail">{subtitle}</AppText>}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The screen adds its own gap between children.
  section: { marginTop: spacing.section - spacing.md, gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
});
