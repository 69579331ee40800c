import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { PaywallLayout } from './PaywallLayout';

export function PendingPurchase(): ReactElement {
  const navigation = useNavigation();
  return (
    <PaywallLayout footer={<Button label="Done" onPress={navigation.goBack} />}>
      <EmptyState
        scene="paywall"
        title="Waiting for approval"
        message="The store is waiting for a parent’s approval or for your payment to clear. Pro turns on by itself once it does, so you can carry on."
      />
    </PaywallLayout>
  );
}
