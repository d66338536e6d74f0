import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { runExpoTool } from './runExpoTool';
import { listAppTargetFiles, readPlist, readProjectSetting } from './xcodeProject';

const EXTENSION_NAMES = ['ActivityMonitorExtension', 'ShieldAction', 'ShieldConfiguration'];
const SOUND_NAMES = ['chime', 'marimba', 'pulse', 'reset', 'siren', 'success', 'sunrise', 'tick'];
const INTER_FILES = ['300Light', '400Regular', '600SemiBold', '700Bold'].map(
  (weight) => `Inter_${weight}.ttf`,
);
const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const FAMILY_CONTROLS_KEY = 'com.apple.developer.family-controls';

describe('generated Xcode project', () => {
  runExpoTool('expo', ['prebuild', '--platform', 'ios', '--clean', '--no-install']);
  const infoPlist = readPlist('ios/Daymark/Info.plist');
  const entitlements = readPlist('ios/Daymark/Daymark.entitlements');
  const resources = listAppTargetFiles('Resources');

  it('links the local modules', () => {
    const json = runExpoTool('expo-modules-autolinking', [
      'resolve',
      '--platform',
      'apple',
      '--json',
    ]);
    const packages: { modules: { class: string }[] }[] = JSON.parse(json).modules;
    const classNames = packages.flatMap(({ modules }) => modules.map((module) => module.class));

    assert.deepEqual(
      classNames.filter((name) => name.startsWith('Daymark')),
      ['DaymarkAlarmsModule', 'DaymarkDeviceModule', 'DaymarkVisionModule'],
    );
  });

  it('compiles the alarm intent into the app target', () => {
    assert.deepEqual(listAppTargetFiles('Sources'), [
      'AppDelegate.swift',
      'OpenMissionIntent.swift',
    ]);
  });

  it('embeds the three Screen Time extensions', () => {
    assert.deepEqual(
      listAppTargetFiles('CopyFiles'),
      EXTENSION_NAMES.map((name) => `${name}.appex`),
    );
  });

  it('has the Screen Time and time-sensitive entitlements, and none for push', () => {
    assert.deepEqual(Object.keys(entitlements).sort(), [
      FAMILY_CONTROLS_KEY,
      'com.apple.developer.usernotifications.time-sensitive',
      APP_GROUPS_KEY,
    ]);
  });

  for (const name of EXTENSION_NAMES) {
    it(`gives ${name} Family Controls and the app group of the app`, () => {
      assert.deepEqual(readPlist(`targets/${name}/generated.entitlements`), {
        [FAMILY_CONTROLS_KEY]: true,
        [APP_GROUPS_KEY]: entitlements[APP_GROUPS_KEY],
      });
    });
  }

  it('names the entitled app group as the store that the extensions read', () => {
    const appGroup = String(entitlements[APP_GROUPS_KEY]);

    assert.deepEqual(readProjectSetting('REACT_NATIVE_DEVICE_ACTIVITY_APP_GROUP'), [
      appGroup,
      appGroup,
    ]);
  });

  it('has a usage string for each permission, and none for the microphone', () => {
    assert.deepEqual(
      Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
      [
        'NSAlarmKitUsageDescription',
        'NSCameraUsageDescription',
        // expo-dev-client adds this key and removes it from release builds.
        'NSLocalNetworkUsageDescription',
        'NSMotionUsageDescription',
      ],
    );
  });

  it('has the background modes for the alarm sound and the background task', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes, ['fetch', 'processing', 'audio']);
  });

  it('copies the sounds to the bundle root', () => {
    assert.deepEqual(
      resources.filter((name) => name.endsWith('.wav')),
      SOUND_NAMES.map((name) => `${name}.wav`),
    );
  });

  it('copies the Inter fonts', () => {
    assert.deepEqual(
      resources.filter((name) => name.endsWith('.ttf')),
      INTER_FILES,
    );
  });

  it('links the pod that copies the icon font', () => {
    const json = runExpoTool('expo-modules-autolinking', [
      'react-native-config',
      '--platform',
      'ios',
      '--json',
    ]);

    assert.ok('@react-native-vector-icons/ionicons' in JSON.parse(json).dependencies);
  });

  it('registers every font', () => {
    assert.deepEqual(infoPlist.UIAppFonts, ['Ionicons.ttf', ...INTER_FILES]);
  });

  it('bundles a privacy manifest with no tracking and no collected data', () => {
    const manifest = readPlist('ios/Daymark/PrivacyInfo.xcprivacy');

    assert.ok(resources.includes('PrivacyInfo.xcprivacy'));
    assert.deepEqual(
      [manifest.NSPrivacyTracking, manifest.NSPrivacyCollectedDataTypes],
      [false, []],
    );
  });
});
