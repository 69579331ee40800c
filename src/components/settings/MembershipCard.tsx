import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PLAN_LABELS } from '../../config/paywall';
import { colors, gradients, spacing } from '../../config/theme';
import { usePaywall } from '../../hooks/usePaywall';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectIsPro } from '../../store/selectors/gates';
import { selectEntitlement } from '../../store/slices/entitlementSlice';
import { formatDate } from '../../utils/format';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { GradientFill } from '../GradientFill';
import { IconDisc } from '../IconDisc';

function ProMembership(): ReactElement {
  const { clock } = useServices();
  const { plan, expiresAt } = useAppSelector(selectEntitlement) ?? {};
  // The date is in the past during a grace period, and when a renewal has not been fetched yet.
  const hasFutureExpiry = expiresAt && Date.parse(expiresAt) > clock.getNow().getTime();
  return (
    <Card style={styles.proCard}>
      <GradientFill colors={gradients.glow} direction="diagonal" />
      <View style={styles.header}>
        <IconDisc name="crown" tone="gold" size={52} />
        <View style={styles.titles}>
          <AppText variant="title">Ovalo Pro</AppText>
          <AppText variant="label" color="gold">
            {plan ? `${PLAN_LABELS[plan]} plan · Active` : 'Active'}
          </AppText>
        </View>
      </View>
      {hasFutureExpiry && (
        <AppText variant="detail" color="textBody">
          Current period ends {formatDate(expiresAt)}
        </AppText>
      )}
    </Card>
  );
}

function FreeMembership(): ReactElement {
  const openPaywall = usePaywall();
  return (
    <Card>
      <GradientFill colors={gradients.glow} direction="diagonal" />
      <View style={styles.header}>
        <IconDisc name="crown-outline" tone="gold" size={52} />
        <View style={styles.titles}>
          <AppText variant="title">Free plan</AppText>
          <AppText variant="detail" color="textBody">
            Pro adds more scans, every rating and match, and complete programs.
          </AppText>
        </View>
      </View>
      <Button label="See Pro plans" isCompact onPress={() => openPaywall('membership')} />
    </Card>
  );
}

export function MembershipCard(): ReactElement {
  return useAppSelector(selectIsPro) ? <ProMembership /> : <FreeMembership />;
}

const styles = StyleSheet.create({
  proCard: { borderColor: colors.goldBorder },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
});
