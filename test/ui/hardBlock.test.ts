import { screen } from '@testing-library/react-native';

import { pickTime, pressControl } from './renderApp';
import { chooseApps, closePicker, renderBlocker } from './renderBlocker';

const LOCKED_MESSAGE = 'A block has just started. Settings unlock when it ends.';

function renderHardBlock(now) {
  return renderBlocker({ now, config: { mode: 'hard' } });
}

async function openWindowEditor() {
  const app = await renderHardBlock('2027-01-11T21:40');
  await pressControl(/^Block hours/);
  return app;
}

async function pickWindowTime(segmentName, time) {
  await pressControl(segmentName, 'radio');
  await pickTime(time);
}

describe('window', () => {
  it('keeps the Earn shield until the Hard Block hours are saved', async () => {
    const { blockEnforcer } = await renderBlocker({ now: '2027-01-11T19:55' });

    await pressControl('Hard Block', 'radio');
    await pressControl('Cancel');

    expect(blockEnforcer.isShieldActive()).toBe(true);
  });

  it('counts down to the window after Hard Block is saved', async () => {
    const { blockEnforcer } = await renderBlocker({ now: '2027-01-11T19:55' });

    await pressControl('Hard Block', 'radio');
    await pressControl('Save');

    expect(screen.getByLabelText('2 h 05, Until next block')).toBeOnTheScreen();
    expect(blockEnforcer.isShieldActive()).toBe(false);
  });

  it('locks the mode, the apps and the hours when it starts', async () => {
    const { jumpClockTo } = await renderHardBlock('2027-01-11T21:59');

    await jumpClockTo('2027-01-11T22:00');

    expect(screen.getByLabelText('9 h, Until 7:00 AM')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Earn' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /^(Choose apps|Block hours)/ })).toBeNull();
  });

  it('unlocks the settings when it ends', async () => {
    const { jumpClockTo } = await renderHardBlock('2027-01-12T06:59');

    await jumpClockTo('2027-01-12T07:00');

    expect(screen.getByRole('radio', { name: 'Earn' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Use escape hatch' })).toBeNull();
  });

  it('refuses a selection if it starts while the picker is open', async () => {
    const { jumpClockTo, blockEnforcer } = await renderHardBlock('2027-01-11T21:59');
    await pressControl(/^Choose apps/);
    await jumpClockTo('2027-01-11T22:00');

    await closePicker({ selectionToken: 'news', appCount: 1 });

    expect(screen.getByText(LOCKED_MESSAGE)).toBeOnTheScreen();
    expect(blockEnforcer.selectionToken).toBe('feed,clips');
  });
});

describe('editor', () => {
  it('saves the hours and the weekdays', async () => {
    await openWindowEditor();
    await pickWindowTime(/^From/, '09:00');
    await pickWindowTime(/^To/, '17:30');
    await pressControl('Saturday', 'checkbox');

    await pressControl('Save');

    expect(screen.getByLabelText('Block hours: 9:00 AM to 5:30 PM, Mon–Sat')).toBeOnTheScreen();
  });

  it.each([
    ['22:00', 'Choose different start and end times.'],
    ['22:14', 'A block lasts at least 15 minutes.'],
  ])('refuses the end time %s and keeps the saved window', async (time, expected) => {
    const { store } = await openWindowEditor();
    await pickWindowTime(/^To/, time);

    await pressControl('Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(store.getState().blockConfig.windowEnd).toBe('07:00');
  });

  it('refuses a window without a weekday', async () => {
    const { store } = await renderBlocker({ config: { mode: 'hard', weekdays: [1] } });
    await pressControl(/^Block hours/);
    await pressControl('Monday', 'checkbox');

    await pressControl('Save');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(store.getState().blockConfig.weekdays).toEqual([1]);
  });

  it('refuses to save if the saved window starts while it is open', async () => {
    const { jumpClockTo, blockEnforcer } = await openWindowEditor();
    await pickWindowTime(/^From/, '23:00');
    await jumpClockTo('2027-01-11T22:00');

    await pressControl('Save');

    expect(screen.getByText(LOCKED_MESSAGE)).toBeOnTheScreen();
    expect(blockEnforcer.isShieldActive()).toBe(true);
  });
});

describe('a change that blocks at once', () => {
  it.each([true, false])('saves new hours only if confirmed (%s)', async (isConfirmed) => {
    const { closeDialog, blockEnforcer } = await openWindowEditor();
    await pickWindowTime(/^From/, '21:00');
    await pressControl('Save');

    await closeDialog(isConfirmed);

    expect(blockEnforcer.isShieldActive()).toBe(isConfirmed);
  });

  it('shows the hours for review before a switch to Hard Block', async () => {
    const { closeDialog, store } = await renderBlocker({ now: '2027-01-11T23:00' });
    await pressControl('Hard Block', 'radio');
    await pressControl('Save');
    expect(store.getState().blockConfig.mode).toBe('earn');

    await closeDialog(true);

    expect(screen.getByLabelText('8 h, Until 7:00 AM')).toBeOnTheScreen();
  });

  it('requests confirmation of the first selection', async () => {
    const { services } = await renderBlocker({
      now: '2027-01-11T23:00',
      config: { mode: 'hard', selectionToken: null },
    });

    await chooseApps({ selectionToken: 'news', appCount: 1 });

    expect(services.confirmDialog.openRequest.title).toBe('Start blocking now?');
    expect(services.blockEnforcer.isShieldActive()).toBe(false);
  });
});
