import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '../../config/theme';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useAppDispatch } from '../../store/hooks';
import { openManagementPage, restorePurchases } from '../../store/thunks/billingThunks';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

export function SubscriptionSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const [restore, isRestoring] = useExclusiveTask(() => dispatch(restorePurchases()));
  return (
    <Card>
      <ListRow
        icon="restore"
        title="Restore Purchases"
        detail={isRestoring ? 'Asking the store…' : 'Already subscribed?'}
        trailing={isRestoring ? <ActivityIndicator aria-hidden color={colors.accent} /> : null}
        onPress={restore}
      />
      <Divider />
      <ListRow
        icon="credit-card-outline"
        title="Manage subscription"
        detail="View or cancel"
        trailing={<Icon name="open-in-new" size={18} color="textMuted" />}
        onPress={() => dispatch(openManagementPage())}
      />
    </Card>
  );
}
