import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { fonts } from '~/theme/typography';

import { DeviceProvider } from './device/device';
import { startDevice } from './device/startDevice';
import { DevShell } from './frame/DevShell';
import { runScenario } from './scenarios/runScenario';
import { takeScenarioFromUrl } from './scenarios/scenarios';

// react-native-web lacks this method, and a browser has no VoiceOver queue.
AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;

const scenario = takeScenarioFromUrl();
const device = startDevice(scenario);

function DevRoot(): ReactElement | null {
  const [areFontsLoaded] = useFonts({
    [fonts.light]: Inter_300Light,
    [fonts.regular]: Inter_400Regular,
    [fonts.semiBold]: Inter_600SemiBold,
    [fonts.bold]: Inter_700Bold,
  });
  useEffect(() => {
    if (areFontsLoaded && scenario !== null) void runScenario(scenario, device);
  }, [areFontsLoaded]);

  if (!areFontsLoaded) return null;
  return (
    <DeviceProvider value={device}>
      <DevShell />
    </DeviceProvider>
  );
}

registerRootComponent(DevRoot);
