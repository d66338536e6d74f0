import { fireEvent, screen } from '@testing-library/react-native';

import { buildWindDown } from '~test/builders/windDownBuilders';

import { openTab, pressControl, renderApp, runAndFlush } from './renderApp';

/** Opens the Wind-down tab on Monday 11 January 2027 at 22:00, unless `options.now` is set. */
export async function renderWindDown(overrides = {}, options = {}) {
  const data = { windDown: buildWindDown(overrides), ...options.data };
  const app = await renderApp({ now: '2027-01-11T22:00:00', ...options, data });
  await openTab('Wind-down');
  return app;
}

export async function openRun(overrides = {}, options = {}) {
  const app = await renderWindDown(overrides, options);
  await pressControl('Start wind-down');
  return app;
}

export function scanCode(payload) {
  const scanner = screen.getByTestId('CodeScanner');
  return runAndFlush(() => fireEvent(scanner, 'scan', payload));
}
