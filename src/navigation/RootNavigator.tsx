import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppStore } from '~/hooks/useAppStore';
import { AlarmEditorScreen } from '~/screens/AlarmEditorScreen';
import { BlockWindowEditorScreen } from '~/screens/BlockWindowEditorScreen';
import { CheckInMinutesEditorScreen } from '~/screens/CheckInMinutesEditorScreen';
import { CheckInScreen } from '~/screens/CheckInScreen';
import { EscapeHatchScreen } from '~/screens/EscapeHatchScreen';
import { HistoryDayScreen } from '~/screens/HistoryDayScreen';
import { OnboardingScreen } from '~/screens/OnboardingScreen';
import { PracticeScreen } from '~/screens/PracticeScreen';
import { SettingsScreen } from '~/screens/SettingsScreen';
import { SourceDetailScreen } from '~/screens/SourceDetailScreen';
import { SourcesScreen } from '~/screens/SourcesScreen';
import { WakeMissionScreen } from '~/screens/WakeMissionScreen';
import { WakeSuccessScreen } from '~/screens/WakeSuccessScreen';
import { WindDownRunScreen } from '~/screens/WindDownRunScreen';
import { WindDownSetupScreen } from '~/screens/WindDownSetupScreen';
import type { AppState } from '~/state/appStore';
import { selectActiveWakeEvent } from '~/state/selectors';
import { useTheme } from '~/theme/useTheme';

import { navigationThemes } from './navigationThemes';
import type { RootParamList } from './routeTypes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

/** The navigator holds the routes of one flow at a time, so no gesture or link leaves a mission. */
const ROUTES_BY_FLOW = {
  wakeMission: (
    <Stack.Screen
      name="WakeMission"
      component={WakeMissionScreen}
      options={{ animation: 'none' }}
    />
  ),
  wakeSuccess: (
    <Stack.Screen
      name="WakeSuccess"
      component={WakeSuccessScreen}
      options={{ animation: 'fade' }}
    />
  ),
  onboarding: <Stack.Screen name="Onboarding" component={OnboardingScreen} />,
  main: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
      <Stack.Screen name="HistoryDay" component={HistoryDayScreen} />
      <Stack.Screen name="Sources" component={SourcesScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Group screenOptions={{ presentation: 'modal' }}>
        <Stack.Screen name="AlarmEditor" component={AlarmEditorScreen} />
        <Stack.Screen name="BlockWindowEditor" component={BlockWindowEditorScreen} />
        <Stack.Screen name="CheckInMinutesEditor" component={CheckInMinutesEditorScreen} />
        <Stack.Screen name="WindDownSetup" component={WindDownSetupScreen} />
        <Stack.Screen name="SourceDetail" component={SourceDetailScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
        <Stack.Screen name="Practice" component={PracticeScreen} />
        <Stack.Screen name="CheckIn" component={CheckInScreen} />
        <Stack.Screen name="EscapeHatch" component={EscapeHatchScreen} />
        <Stack.Screen name="WindDownRun" component={WindDownRunScreen} />
      </Stack.Group>
    </>
  ),
};

function selectFlow(state: AppState): keyof typeof ROUTES_BY_FLOW {
  if (selectActiveWakeEvent(state) !== null) return 'wakeMission';
  if (state.completedWakeEvent !== null) return 'wakeSuccess';
  return state.hasCompletedOnboarding ? 'main' : 'onboarding';
}

export function RootNavigator(): ReactElement {
  const { colorScheme } = useTheme();
  const flow = useAppStore(selectFlow);
  return (
    <NavigationContainer theme={navigationThemes[colorScheme]} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {ROUTES_BY_FLOW[flow]}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
