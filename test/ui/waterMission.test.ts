import { screen } from '@testing-library/react-native';

import { pressControl } from './renderApp';
import { renderRingingAlarm } from './renderRingingAlarm';

function renderWaterMission() {
  return renderRingingAlarm({ missionType: 'waterPhoto' });
}

it('acceptance 4: rejects a photo of an empty table and keeps ringing', async () => {
  const { services, scene } = await renderWaterMission();
  scene.setSubject('emptyTable');

  await pressControl('Take photo');

  expect(screen.getByText('No glass seen — try again.')).toBeOnTheScreen();
  expect(services.soundPlayer.activeLoops).toHaveLength(1);
});

it('stops the alarm after a photo of a glass', async () => {
  const { services, scene } = await renderWaterMission();
  scene.setSubject('glass');

  await pressControl('Take photo');

  expect(screen.getByText('Glass of water, done at 7:00 AM')).toBeOnTheScreen();
  expect(services.soundPlayer.activeLoops).toEqual([]);
});

it('shows the rejection message if the classifier fails', async () => {
  const { services } = await renderWaterMission();
  services.glassDetector.result = new Error('Model failed to load');

  await pressControl('Take photo');

  expect(screen.getByText('No glass seen — try again.')).toBeOnTheScreen();
});

it.each([
  [2, 0],
  [3, 1],
])('after %i rejected photos shows %i switch buttons', async (photoCount, expectedCount) => {
  await renderWaterMission();

  for (let index = 0; index < photoCount; index += 1) await pressControl('Take photo');

  expect(screen.queryAllByText('Try another mission')).toHaveLength(expectedCount);
});

it('turns on the torch of the back camera', async () => {
  await renderWaterMission();

  await pressControl('Turn torch on');

  expect(screen.getByTestId('CameraPreview').props).toMatchObject({
    facing: 'back',
    isTorchOn: true,
  });
});
