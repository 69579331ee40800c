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
        message="Your purchase needs a parent’s approval or more time to clear. Pro turns on by itself as soon as the store confirms it."
      />
    </PaywallLayout>
  );
}
