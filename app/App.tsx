import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { ToastProvider } from '@/components/common/ToastProvider';
import { StorageAlerts } from '@/components/storage/StorageAlerts';
import { ServicesContext } from '@/lib/hooks/use-services';
import type { Services } from '@/lib/services/services';
import { createAppStore } from '@/lib/store/store';

import { LaunchGuard } from './LaunchGuard';
import { RootNavigator } from './navigation/RootNavigator';

void preventAutoHideAsync();

type Props = { services: Services };

export function App({ services }: Props): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <StatusBar style="dark" />
            <LaunchGuard>
              <ToastProvider>
                <StorageAlerts />
                {/* Measured below the alerts, so that screens add no top inset while one is shown. */}
                <SafeAreaProvider>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                </SafeAreaProvider>
              </ToastProvider>
            </LaunchGuard>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
