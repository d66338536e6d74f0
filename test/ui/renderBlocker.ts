import { fireEvent, screen } from '@testing-library/react-native';

import { buildBlockConfig } from '~test/builders/blockerBuilders';

import { openTab, pressControl, renderApp, runAndFlush } from './renderApp';

/** Opens the Blocker tab on Monday 11 January 2027. `config` overrides buildBlockConfig(). */
export async function renderBlocker({ config = {}, data = {}, ...options } = {}) {
  const app = await renderApp({
    now: '2027-01-11T12:00:00',
    ...options,
    data: { blockConfig: buildBlockConfig(config), ...data },
  });
  await openTab('Blocker');
  return { ...app, blockEnforcer: app.services.blockEnforcer };
}

/** Closes the open system picker with `selection`, or cancels it if `selection` is null. */
export function closePicker(selection) {
  const result = selection && { categoryCount: 0, websiteCount: 0, ...selection };
  return runAndFlush(() => fireEvent(screen.getByTestId('ActivityPicker'), 'close', result));
}

export async function chooseApps(selection) {
  await pressControl(/^Choose apps/);
  await closePicker(selection);
}
