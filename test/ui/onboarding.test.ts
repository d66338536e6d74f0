import { screen } from '@testing-library/react-native';

import { buildPermissionStatuses } from '~test/fakes/fakePermissions';
import { createFakeServices } from '~test/fakes/fakeServices';

import { pressControl, pressControls, renderAppOn } from './renderApp';

function renderFreshInstall(statuses = {}) {
  const permissions = { ...buildPermissionStatuses('undetermined'), ...statuses };
  return renderAppOn(createFakeServices({ permissions }));
}

async function renderCameraStep(statuses = {}) {
  const app = await renderFreshInstall(statuses);
  await pressControls('Continue', 'Continue', 'Continue');
  return app;
}

it.each([
  ['Get up to turn it off', []],
  ['Earn your scroll', ['Continue']],
  ['Put your phone to bed', ['Continue', 'Continue']],
  ['Earn your scroll', ['Continue', 'Continue', 'Back']],
])('shows "%s" after pressing %j', async (expectedTitle, controlNames) => {
  await renderFreshInstall();

  await pressControls(...controlNames);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('opens Home with Skip', async () => {
  await renderFreshInstall();

  await pressControl('Skip');

  expect(screen.getByText('No alarm set')).toBeOnTheScreen();
});

it('is not shown again after a relaunch', async () => {
  const { services } = await renderFreshInstall();
  await pressControl('Skip');
  screen.unmount();

  await renderAppOn(services);

  expect(screen.getByText('No alarm set')).toBeOnTheScreen();
});

it('reaches Home without a prompt when every permission is skipped', async () => {
  const { services } = await renderCameraStep();

  await pressControls('Skip for now', 'Skip for now', 'Skip for now', 'Skip for now');

  expect(screen.getByText('No alarm set')).toBeOnTheScreen();
  expect(services.permissions.promptedKinds).toEqual([]);
});

it.each([
  ['Allow camera', 0, ['camera'], 'Camera allowed'],
  ['Allow motion', 1, ['motion'], 'Motion allowed'],
  ['Allow alarms and notifications', 2, ['alarms', 'notifications'], 'System alarms allowed'],
  ['Allow Screen Time', 3, ['screenTime'], 'Screen Time allowed'],
])(
  'prompts and shows the status after "%s"',
  async (actionLabel, skipCount, expectedKinds, expectedText) => {
    const { services } = await renderCameraStep();
    await pressControls(...Array(skipCount).fill('Skip for now'));

    await pressControl(actionLabel);

    expect(services.permissions.promptedKinds).toEqual(expectedKinds);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('shows the effect of a denial, and offers Settings and Continue', async () => {
  const { services } = await renderCameraStep();
  services.permissions.promptResult = 'denied';

  await pressControl('Allow camera');

  expect(screen.getByText('Camera: Not allowed. Missions can’t start.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

it('prompts only for notifications on a phone without system alarms', async () => {
  const { services } = await renderCameraStep({ alarms: 'unavailable' });

  await pressControls('Skip for now', 'Skip for now', 'Allow alarms and notifications');

  expect(services.permissions.promptedKinds).toEqual(['notifications']);
  expect(screen.getByText(/Alarms can’t ring in silent mode/)).toBeOnTheScreen();
});

it('reports a request that fails', async () => {
  const { services } = await renderCameraStep();
  services.permissions.request = () => Promise.reject(new Error('request failed'));

  await pressControl('Allow camera');

  expect(screen.getByText(/^iOS didn’t finish the request/)).toBeOnTheScreen();
});

it('does not carry a failed request over to the next step', async () => {
  const { services } = await renderCameraStep();
  services.permissions.request = () => Promise.reject(new Error('request failed'));

  await pressControls('Allow camera', 'Skip for now');

  expect(screen.queryByText(/^iOS didn’t finish the request/)).toBeNull();
});
