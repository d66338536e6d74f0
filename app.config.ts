import type { ExpoConfig } from 'expo/config';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const bundleIdentifier = process.env.IOS_BUNDLE_IDENTIFIER ?? 'app.daymark';
const appleTeamId = process.env.APPLE_TEAM_ID;

const fontPaths = ['300Light', '400Regular', '600SemiBold', '700Bold'].map(
  (weight) => `node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
);
const soundPaths = readdirSync(join(__dirname, 'assets/sounds'))
  .filter((fileName) => fileName.endsWith('.wav'))
  .map((fileName) => `assets/sounds/${fileName}`);

/** Apple's reason codes for each "required reason" API that the app or a library calls. */
const accessReasonsByApiCategory = {
  // The app's own defaults, and those of the app group that the Screen Time extensions share.
  UserDefaults: ['CA92.1', '1C8F.1'],
  // Elapsed time between events in the app.
  SystemBootTime: ['35F9.1'],
  // Metadata of files in the app's container.
  FileTimestamp: ['C617.1'],
};

const config: ExpoConfig = {
  name: 'Daymark',
  slug: 'daymark',
  version: '1.0.0',
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier,
    appleTeamId,
    // The minimum of the Screen Time extensions.
    deploymentTarget: '18.0',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSAlarmKitUsageDescription:
        'Daymark sets alarms that ring even when your phone is silent or in a Focus.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(accessReasonsByApiCategory).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  plugins: [
    './plugins/withAlarmIntent',
    './plugins/withoutPushEntitlement',
    // The iOS 27 SDK requires the scene lifecycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-audio', { microphonePermission: false }],
    'expo-background-task',
    [
      'expo-camera',
      {
        cameraPermission:
          'Daymark uses the camera to see your mission and scan your bedroom code. Nothing is saved or leaves your phone.',
        microphonePermission: false,
      },
    ],
    ['expo-font', { fonts: fontPaths }],
    ['expo-notifications', { sounds: soundPaths }],
    [
      'expo-sensors',
      {
        motionPermission:
          'Daymark uses motion to count your reps and to tell when your phone is face down.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#F7F3EC',
        dark: { image: './assets/splash.png', backgroundColor: '#0E1218' },
      },
    ],
    '@react-native-vector-icons/ionicons',
    ['react-native-device-activity', { appleTeamId, appGroup: `group.${bundleIdentifier}` }],
  ],
};

export default config;
