import { createFakeServices } from '~test/fakes/fakeServices';
import { launchApp } from '~test/launchApp';

export const FIFTEEN_SQUATS = { missionType: 'squat', repsDone: 15 };

export async function launchWithAlarms(alarms, options = {}) {
  const services = createFakeServices({ ...options, data: { alarms, ...options.data } });
  return { services, app: await launchApp(services) };
}

export function listOutcomes(app) {
  return app.store.getState().wakeEvents.map((event) => `${event.scheduledAt} ${event.outcome}`);
}
