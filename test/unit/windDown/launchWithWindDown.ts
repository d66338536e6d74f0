import { buildWindDown } from '~test/builders/windDownBuilders';
import { createFakeServices } from '~test/fakes/fakeServices';
import { launchApp } from '~test/launchApp';

/** Launches on Monday 11 January 2027 at 21:00, unless `options.now` is set. */
export function launchWithWindDown(overrides = {}, options = {}) {
  const data = { windDown: buildWindDown(overrides), ...options.data };
  return launchApp(createFakeServices({ now: '2027-01-11T21:00:00', ...options, data }));
}

export function listNightOutcomes(app) {
  return app.store.getState().nightEvents.map(({ date, outcome }) => `${date} ${outcome}`);
}
