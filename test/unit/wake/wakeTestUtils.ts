import { createFakeServices } from '~test/fakes/fakeServices';
import { launchApp, waitUntilIdle } from '~test/launchApp';

export const FIFTEEN_SQUATS = { missionType: 'squat', repsDone: 15 };

export async function launchWithAlarms(alarms, options = {}) {
  const services = createFakeServices({ ...options, data: { alarms, ...options.data } });
  return { services, app: await launchApp(services) };
}

export async function advanceTo(app, time) {
  app.services.clock.jumpTo(time);
  await waitUntilIdle(app);
}

export function relaunchAt(app, time) {
  app.terminate();
  app.services.clock.jumpTo(time);
  return launchApp(app.services);
}

export function listOutcomes(app) {
  return app.store.getState().wakeEvents.map((event) => `${event.scheduledAt} ${event.outcome}`);
}
