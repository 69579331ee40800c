import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';

import { FullScreenError } from '../components/FullScreenError';
import { ToastHost } from '../components/ToastHost';
import { fontAssets } from '../config/fonts';
import { useDateRollover } from '../hooks/useDateRollover';
import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectLaunchStatus } from '../store/slices/appSlice';
import { launchApp } from '../store/thunks/appThunks';
import { RootNavigator } from './RootNavigator';

function LaunchedApp(): ReactElement {
  useDateRollover();
  useEntitlementSync();
  return (
    <>
      <RootNavigator />
      <ToastHost />
    </>
  );
}

/** Loads stored data and fonts, then shows the navigator. */
export function AppRoot(): ReactElement | null {
  const dispatch = useAppDispatch();
  const launchStatus = useAppSelector(selectLaunchStatus);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => {
    dispatch(launchApp());
  }, [dispatch]);

  if (launchStatus === 'loading' || !(areFontsLoaded || fontError)) {
    return null;
  }
  if (launchStatus === 'failed') {
    return (
      <FullScreenError
        title="Couldn’t open your data"
        message="Nothing has been lost. Check that your phone has some free space, then try again."
        actionLabel="Try again"
        onAction={() => dispatch(launchApp())}
      />
    );
  }
  return <LaunchedApp />;
}
