import { useState } from 'react';

import { useAppDispatch } from '../store/hooks';
import { restorePurchases } from '../store/thunks/billingThunks';

interface RestoreControl {
  isRestoring: boolean;
  restore: () => Promise<void>;
}

export function useRestorePurchases(): RestoreControl {
  const dispatch = useAppDispatch();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restore(): Promise<void> {
    if (isRestoring) {
      return;
    }
    setIsRestoring(true);
    await dispatch(restorePurchases());
    setIsRestoring(false);
  }

  return { isRestoring, restore };
}
