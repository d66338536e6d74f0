import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, typeText } from './renderApp';

async function openNewAlarm() {
  const app = await renderApp();
  await pressControl('Add alarm');
  return app;
}

describe('practice', () => {
  it('plays no alarm sound', async () => {
    const { services } = await openNewAlarm();

    await pressControl('Try this mission');

    expect(screen.getByText('0 / 15')).toBeOnTheScreen();
    expect(services.soundPlayer.activeLoops).toEqual([]);
  });

  it('records nothing', async () => {
    const { store, performReps } = await openNewAlarm();
    await pressControl('Try this mission');

    await performReps('squat', 15);

    expect(screen.getByText('That would stop it')).toBeOnTheScreen();
    expect(store.getState()).toMatchObject({
      wakeEvents: [],
      earnLedger: [],
      missionProgress: null,
    });
  });

  it('returns to the draft when closed', async () => {
    await openNewAlarm();
    await typeText('Label', 'Flight');
    await pressControl('Try this mission');

    await pressControl('Close');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Flight');
  });
});
