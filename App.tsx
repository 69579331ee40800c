import { useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { CrashBoundary } from './src/components/CrashBoundary';
import { screenStyles } from './src/components/screenStyles';
import { ServicesContext } from './src/hooks/useServices';
import { AppRoot } from './src/navigation/AppRoot';
import { createAppStore } from './src/store';
import type { Services } from './src/types/services';

interface AppProps {
  services: Services;
}

function StoreRoot({ services }: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <Provider store={store}>
      <AppRoot />
    </Provider>
  );
}

export function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={screenStyles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <CrashBoundary>
            <StoreRoot services={services} />
          </CrashBoundary>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
