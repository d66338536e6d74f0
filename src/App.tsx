import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CrashFallback } from '~/features/failures/CrashFallback';
import { StorageGuard } from '~/features/failures/StorageGuard';
import { startReconciliation } from '~/features/reconcile/startReconciliation';
import { AlarmSoundProvider } from '~/features/wake/AlarmSoundProvider';
import { AppContextProvider } from '~/hooks/useAppContext';
import { DeviceViewsProvider } from '~/hooks/useDeviceViews';
import { RootNavigator } from '~/navigation/RootNavigator';
import type { DeviceViews } from '~/services/deviceViews';
import type { AppContext } from '~/state/appContext';

interface AppProps {
  context: AppContext;
  views: DeviceViews;
}

/** The entry point supplies the services, device views, safe area insets and color scheme. */
export function App({ context, views }: AppProps): ReactElement {
  useEffect(() => startReconciliation(context), [context]);
  return (
    <AppContextProvider value={context}>
      <DeviceViewsProvider value={views}>
        <GestureHandlerRootView>
          <StatusBar style="auto" />
          <AlarmSoundProvider>
            <ErrorBoundary FallbackComponent={CrashFallback}>
              <StorageGuard>
                <RootNavigator />
              </StorageGuard>
            </ErrorBoundary>
          </AlarmSoundProvider>
        </GestureHandlerRootView>
      </DeviceViewsProvider>
    </AppContextProvider>
  );
}
