import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAYWALL_HEADLINES, PRO_FEATURES } from '../../config/paywall';
import { spacing } from '../../config/theme';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import type { PaywallReason } from '../../types/billing';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface ProFeaturesProps {
  reason: PaywallReason;
}

/** The headline for `reason`, and everything that Pro includes. */
export function ProFeatures({ reason }: ProFeaturesProps): ReactElement {
  const isCompact = useIsCompactScreen();
  return (
    <View style={isCompact ? styles.compactContainer : styles.container}>
      <AppText variant={isCompact ? 'headline' : 'display'} role="heading" isCentered>
        {PAYWALL_HEADLINES[reason]}
      </AppText>
      <View style={[styles.list, isCompact && styles.compactList]}>
        {PRO_FEATURES.map(({ icon, label, reasons }) => {
          const isEmphasized = reasons.some(featureReason => featureReason === reason);
          return (
            <View key={label} style={styles.feature}>
              <Icon name={icon} size={18} color="gold" />
              <AppText
                variant={isEmphasized ? 'label' : 'detail'}
                color={isEmphasized ? 'text' : 'textBody'}
                style={styles.label}
              >
                {label}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingBottom: spacing.screen },
  compactContainer: { gap: spacing.sm, paddingBottom: spacing.md },
  list: { alignSelf: 'center', maxWidth: '100%', gap: spacing.sm },
  compactList: { gap: spacing.xs },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1 },
});
