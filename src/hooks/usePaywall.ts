import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useAppStore } from '../store/hooks';
import { selectIsPro } from '../store/selectors/gates';
import type { PaywallReason } from '../types/billing';

export type OpenPaywall = (reason: PaywallReason, resumeAction?: () => void) => void;

/** Returns a function that opens the paywall, and runs `resumeAction` if the user returns as Pro. */
export function usePaywall(): OpenPaywall {
  const navigation = useNavigation();
  const store = useAppStore();
  const pendingAction = useRef<(() => void) | undefined>(undefined);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = undefined;
      if (selectIsPro(store.getState())) {
        action?.();
      }
    }, [store]),
  );

  return useCallback(
    (reason, resumeAction) => {
      pendingAction.current = resumeAction;
      navigation.navigate('Paywall', { reason });
    },
    [navigation],
  );
}
