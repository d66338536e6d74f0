import { screen } from '@testing-library/react-native';

import { buildAlarm, buildWakeEvent } from '~test/builders/alarmBuilders';
import { buildBlockConfig } from '~test/builders/blockerBuilders';
import { buildWindDown } from '~test/builders/windDownBuilders';
import { buildPermissionStatuses } from '~test/fakes/fakePermissions';

import { openTab, pressControl, pressControls, renderApp } from './renderApp';

function renderWithoutPermissions(data = {}) {
  return renderApp({
    now: '2027-01-11T22:15:00',
    permissions: buildPermissionStatuses('undetermined'),
    data: {
      alarms: [buildAlarm()],
      wakeEvents: [buildWakeEvent()],
      blockConfig: buildBlockConfig(),
      windDown: buildWindDown(),
      ...data,
    },
  });
}

it.each([
  ['Home', [], 'An alarm isn’t scheduled'],
  ['Home', ['Settings'], 'Only while Daymark is open'],
  ['Home', [/^Sources/, /Tassi & Muzet/], '10.1053/smrv.2000.0098'],
  ['Alarms', [], 'Not scheduled: needs permission'],
  ['Alarms', [/^Work/, 'Try this mission'], 'Turn on the camera'],
  ['Blocker', [], 'Allow Screen Time'],
  ['Blocker', [/^Check in/, /^Start/], 'Turn on the camera'],
  ['Wind-down', [], 'You won’t get a reminder'],
  ['Wind-down', ['Edit wind-down'], 'Save'],
  ['Wind-down', ['Start wind-down'], 'Next step'],
  ['History', [], '1 of 1'],
  ['History', [/^Today\./], '15 squats, done at 7:00 AM'],
])(
  '%s, after pressing %p, shows "%s" without a prompt',
  async (tabTitle, controlNames, expectedText) => {
    const { services } = await renderWithoutPermissions();

    await openTab(tabTitle);
    await pressControls(...controlNames);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(services.permissions.promptedKinds).toEqual([]);
  },
);

it.each([
  ['charger', 'Plug in'],
  ['faceDown', /face down/i],
  ['code', 'Camera access is off'],
])('the %s proof shows "%s"', async (proofMethod, expectedText) => {
  await renderWithoutPermissions({
    windDown: buildWindDown({ steps: [], proofMethod, codePayload: 'bedside' }),
  });
  await openTab('Wind-down');

  await pressControl('Start wind-down');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('rings a wake mission with the camera permission message', async () => {
  const { services, jumpClockTo } = await renderWithoutPermissions();

  await jumpClockTo('2027-01-12T07:00:00');

  expect(screen.getByText('Turn on the camera')).toBeOnTheScreen();
  expect(services.soundPlayer.activeLoops).toHaveLength(1);
});
