import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsOnboardingDone } from '../store/slices/settingsSlice';
import { refreshEntitlement } from '../store/thunks/entitlementThunks';
import { useServices } from './useServices';

/** Refreshes the entitlement at launch, on each return to the foreground and on store updates. */
export function useEntitlementSync(): void {
  const dispatch = useAppDispatch();
  const { billing, device } = useServices();
  // An answer is cached only after onboarding, so the end of onboarding needs a refresh too.
  const isOnboardingDone = useAppSelector(selectIsOnboardingDone);

  useEffect(() => {
    function refresh(): void {
      void dispatch(refreshEntitlement());
    }
    const unsubscribeFromUpdates = billing.subscribeToUpdates(refresh);
    const unsubscribeFromForeground = device.subscribeToForeground(refresh);
    refresh();
    return () => {
      unsubscribeFromUpdates();
      unsubscribeFromForeground();
    };
  }, [billing, device, dispatch, isOnboardingDone]);
}
