import { saveAlarm } from '~/features/alarms/alarmActions';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { saveMissionProgress } from '~/features/wake/missionProgress';
import { createAppContext } from '~/state/appContext';
import { FORMAT_VERSION } from '~/state/storageCatalog';
import { buildAlarm, buildWakeEvent } from '~test/builders/alarmBuilders';
import { createFakeServices } from '~test/fakes/fakeServices';
import { launchApp } from '~test/launchApp';

function loadState(services) {
  return createAppContext(services).store.getState();
}

it('loads what an earlier process stored', async () => {
  const services = createFakeServices();
  await saveAlarm(await launchApp(services), null, buildAlarm({ label: 'Früh 🌅' }));

  expect(loadState(services).alarms).toMatchObject([{ label: 'Früh 🌅' }]);
});

it('writes only missionProgress for a rep', async () => {
  const services = createFakeServices({
    now: '2027-01-11T07:01:00',
    data: { alarms: [buildAlarm()] },
  });
  const app = await launchApp(services);
  const setItem = jest.spyOn(services.storage, 'setItem');

  saveMissionProgress(app, { missionType: 'squat', repsDone: 1 });

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['missionProgress']);
});

it('replaces an earlier format version on the next write', () => {
  const services = createFakeServices();
  const { store } = createAppContext(services);
  services.storage.setItem('formatVersion', '0');

  store.setState({ hasCompletedOnboarding: true });

  expect(services.storage.getItem('formatVersion')).toBe(String(FORMAT_VERSION));
});

describe('a corrupt record', () => {
  const data = { alarms: [buildAlarm(), { id: 7 }, buildAlarm({ id: 'alarm-3' })] };

  it('does not stop the other alarms from being scheduled', async () => {
    const services = createFakeServices({ data });

    await launchApp(services);

    expect([...services.alarmScheduler.entries.keys()]).toEqual(['alarm-1', 'alarm-3']);
  });

  it('is quarantined once across launches', () => {
    const services = createFakeServices({ data });
    loadState(services);

    expect(loadState(services).quarantine).toEqual([{ key: 'alarms', json: '{"id":7}' }]);
  });
});

it.each(['[{"id":', '{}', 'null', ''])(
  'quarantines the collection text "%s" and loads the other keys',
  (json) => {
    const services = createFakeServices({ data: { wakeEvents: [buildWakeEvent()] } });
    services.storage.setItem('alarms', json);

    expect(loadState(services)).toMatchObject({
      quarantine: [{ key: 'alarms', json }],
      wakeEvents: [{ outcome: 'completed' }],
    });
  },
);

describe.each([
  ['newerFormat', (storage) => storage.setItem('formatVersion', '999')],
  ['unreadable', (storage) => Object.assign(storage, { isReadable: false })],
])('storage with status %s', (expectedStatus, alterStorage) => {
  async function createAlteredServices() {
    const services = createFakeServices({ data: { alarms: [buildAlarm()] } });
    (await launchApp(services)).terminate();
    alterStorage(services.storage);
    return services;
  }

  it('is never overwritten', async () => {
    const services = await createAlteredServices();
    const expectedItems = new Map(services.storage.items);
    const app = await launchApp(services);

    app.store.setState({ alarms: [] });

    expect(app.store.getState().storageStatus).toBe(expectedStatus);
    expect(services.storage.items).toEqual(expectedItems);
  });

  it('leaves the system alarms scheduled', async () => {
    const services = await createAlteredServices();

    await launchApp(services);

    expect(services.alarmScheduler.entries.size).toBe(1);
  });
});

describe('a failed write', () => {
  it('is retried by the next reconciliation', async () => {
    const services = createFakeServices();
    const app = await launchApp(services);
    services.storage.isWritable = false;
    await saveAlarm(app, null, buildAlarm());
    services.storage.isWritable = true;

    await reconcileState(app);

    expect(app.store.getState().hasUnsavedChanges).toBe(false);
    expect(loadState(services).alarms).toHaveLength(1);
  });

  it('of a wake event does not store a checkpoint past that event', async () => {
    const services = createFakeServices({
      now: '2027-01-11T09:00:00',
      data: { alarms: [buildAlarm()] },
    });
    jest.spyOn(services.storage, 'setItem').mockImplementation((key, value) => {
      if (key === 'wakeEvents') throw new Error('No space for key "wakeEvents"');
      services.storage.items.set(key, value);
    });

    await launchApp(services);

    expect(loadState(services).wakeCheckpoint).toBeNull();
  });
});
