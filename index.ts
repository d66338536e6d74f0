import { registerRootComponent } from 'expo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createElement, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '~/App';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { createNativeServices, timeZoneGuard } from '~/services/native/nativeServices';
import { nativeViews } from '~/services/native/nativeViews';
import { createAppContext } from '~/state/appContext';
import { ColorSchemeProvider, useSystemColorScheme } from '~/theme/useTheme';

const RECONCILE_TASK_NAME = 'reconcileState';
const RECONCILE_INTERVAL_MINUTES = 15;

const context = createAppContext(createNativeServices());

// expo-task-manager requires the definition at module scope.
defineTask(RECONCILE_TASK_NAME, async () => {
  if (!timeZoneGuard.reloadIfStale()) await reconcileState(context);
  return BackgroundTaskResult.Success;
});
void registerTaskAsync(RECONCILE_TASK_NAME, { minimumInterval: RECONCILE_INTERVAL_MINUTES });

function Root(): ReactElement {
  const colorScheme = useSystemColorScheme();
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(
      ColorSchemeProvider,
      { value: colorScheme },
      createElement(App, { context, views: nativeViews }),
    ),
  );
}

registerRootComponent(Root);
