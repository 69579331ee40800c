import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { PaywallActions } from '../components/paywall/PaywallActions';
import { PaywallHero } from '../components/paywall/PaywallHero';
import { PaywallLayout } from '../components/paywall/PaywallLayout';
import { PendingPurchase } from '../components/paywall/PendingPurchase';
import { PlanPicker } from '../components/paywall/PlanPicker';
import { ProFeatures } from '../components/paywall/ProFeatures';
import { useCheckout } from '../hooks/useCheckout';
import { useAppSelector } from '../store/hooks';
import { selectIsPro } from '../store/selectors/gates';
import { selectLatestScan } from '../store/slices/scansSlice';
import type { RootScreenProps } from '../types/navigation';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const checkout = useCheckout();
  const faceShape = useAppSelector(selectLatestScan)?.faceShape ?? 'oval';
  const isPro = useAppSelector(selectIsPro);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isPro && isFocused) {
      navigation.goBack();
    }
  }, [isPro, isFocused, navigation]);

  if (checkout.isPending) {
    return <PendingPurchase />;
  }
  return (
    <PaywallLayout footer={<PaywallActions checkout={checkout} />}>
      <PaywallHero shape={faceShape} />
      <ProFeatures reason={route.params.reason} />
      <PlanPicker checkout={checkout} />
    </PaywallLayout>
  );
}
