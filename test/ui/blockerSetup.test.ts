import { screen } from '@testing-library/react-native';

import { DEFAULT_BLOCK_CONFIG } from '~/domain/blockConfig';
import { buildEscapeUse, buildLedgerEntry } from '~test/builders/blockerBuilders';

import { openTab, pressControl, typeText } from './renderApp';
import { chooseApps, renderBlocker } from './renderBlocker';

const SCREEN_TIME_DENIED = { permissions: { screenTime: 'denied' } };

describe('permission', () => {
  it('acceptance 11: shows the "Not enforced" banner if Screen Time is denied', async () => {
    await renderBlocker(SCREEN_TIME_DENIED);

    expect(screen.getByRole('alert', { name: /^Not enforced/ })).toBeOnTheScreen();
    expect(screen.queryByText('Apps shielded')).toBeNull();
  });

  it('saves settings without the permission, even inside a window', async () => {
    const { store } = await renderBlocker({
      ...SCREEN_TIME_DENIED,
      now: '2027-01-11T23:00',
      config: { mode: 'hard' },
    });

    await pressControl('Earn', 'radio');

    expect(store.getState().blockConfig.mode).toBe('earn');
  });

  it('prompts again from the banner, and enforces once granted', async () => {
    const { blockEnforcer } = await renderBlocker(SCREEN_TIME_DENIED);

    await pressControl('Allow Screen Time');

    expect(screen.queryByText('Not enforced')).toBeNull();
    expect(blockEnforcer.isShieldActive()).toBe(true);
  });
});

describe('choosing apps', () => {
  it('requests the permission, then shields the first selection', async () => {
    const { blockEnforcer } = await renderBlocker({
      config: DEFAULT_BLOCK_CONFIG,
      permissions: { screenTime: 'undetermined' },
    });

    await chooseApps({ selectionToken: 'news', appCount: 3, categoryCount: 2 });

    expect(screen.getByText('3 apps and 2 categories')).toBeOnTheScreen();
    expect(blockEnforcer.isShieldActive()).toBe(true);
  });

  it('refuses a 51st app, and keeps the previous selection enforced', async () => {
    const { blockEnforcer } = await renderBlocker();

    await chooseApps({ selectionToken: 'news', appCount: 51 });

    expect(screen.getByText(/^You chose 51 apps, .* Choose whole categories/)).toBeOnTheScreen();
    expect(blockEnforcer.selectionToken).toBe('feed,clips');
    expect(blockEnforcer.isShieldActive()).toBe(true);
  });

  it('keeps the selection if the picker is cancelled', async () => {
    await renderBlocker();

    await chooseApps(null);

    expect(screen.queryByTestId('ActivityPicker')).toBeNull();
    expect(screen.getByText('6 apps and 1 category')).toBeOnTheScreen();
  });
});

describe('minutes per check-in', () => {
  async function saveMinutes(text) {
    const app = await renderBlocker();
    await pressControl(/^Per check-in/);
    await typeText('Minutes per check-in', text);
    await pressControl('Save');
    return app;
  }

  it.each([
    ['5', 5],
    [' 60 ', 60],
    ['٢٥', 25],
  ])('saves %j as %i', async (text, expected) => {
    await saveMinutes(text);

    expect(screen.getByRole('button', { name: `Check in for ${expected} min` })).toBeOnTheScreen();
  });

  it.each(['4', '61', '', '7.5'])('refuses %j and keeps the saved value', async (text) => {
    const { store } = await saveMinutes(text);

    expect(screen.getByText('Choose 5 to 60 minutes.')).toBeOnTheScreen();
    expect(store.getState().blockConfig.minutesPerCheckIn).toBe(15);
  });
});

describe('Home card', () => {
  const config = { mode: 'hard' };

  it.each([
    ['Off. No apps chosen', { config: DEFAULT_BLOCK_CONFIG }],
    ['00:00. Left · apps shielded', {}],
    ['09:00. Left · apps open', { data: { earnLedger: [buildLedgerEntry(9)] } }],
    ['00:00. Not enforced', SCREEN_TIME_DENIED],
    ['10:00 PM. Next block · Monday', { config, now: '2027-01-16T12:00' }],
    ['7:00 AM. Shielded until then', { config, now: '2027-01-11T23:00' }],
    [
      '07:30. Escape · apps open',
      { config, now: '2027-01-11T23:32:30', data: { escapeUses: [buildEscapeUse()] } },
    ],
  ])('reads "%s"', async (expected, options) => {
    await renderBlocker(options);

    await openTab('Home');

    expect(screen.getByLabelText(`Blocker: ${expected}`)).toBeOnTheScreen();
  });
});
