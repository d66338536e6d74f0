import { saveAlarm } from '~/features/alarms/alarmActions';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { eraseAllData } from '~/features/settings/eraseAllData';
import { buildAlarm, buildWakeEvent } from '~test/builders/alarmBuilders';
import { buildBlockConfig, buildEscapeUse, buildLedgerEntry } from '~test/builders/blockerBuilders';
import { buildNightEvent } from '~test/builders/historyBuilders';
import { buildWindDown } from '~test/builders/windDownBuilders';
import { createFakeServices } from '~test/fakes/fakeServices';
import { launchApp, waitUntilIdle } from '~test/launchApp';

/** The checkpoints hold only the time of the latest reconciliation. */
const CHECKPOINT_KEYS = ['wakeCheckpoint', 'nightCheckpoint'];

const ERASED_DEVICE = {
  keys: ['formatVersion', 'hasCompletedOnboarding'],
  alarmIds: [],
  retryAlarm: null,
  stops: [],
  reminderTime: null,
  selectionToken: null,
  monitorIds: [],
  isShieldActive: false,
};

function readDevice({ storage, alarmScheduler, reminders, blockEnforcer }) {
  return {
    keys: storage
      .getAllKeys()
      .filter((key) => !CHECKPOINT_KEYS.includes(key))
      .sort(),
    alarmIds: [...alarmScheduler.entries.keys()],
    retryAlarm: alarmScheduler.retryAlarm,
    stops: alarmScheduler.stops,
    reminderTime: reminders.scheduledTime,
    selectionToken: blockEnforcer.selectionToken,
    monitorIds: blockEnforcer.listMonitorIds(),
    isShieldActive: blockEnforcer.isShieldActive(),
  };
}

/** Launches inside a Hard Block window, with notification delivery, which has a retry alarm. */
async function launchWithData() {
  const services = createFakeServices({
    now: '2027-01-12T06:00:00',
    permissions: { alarms: 'unavailable' },
    data: {
      hasCompletedOnboarding: true,
      alarms: [buildAlarm({ activeSince: '2027-01-12T05:00:00+01:00' })],
      wakeEvents: [buildWakeEvent(), { id: 'invalid record' }],
      nightEvents: [buildNightEvent('2027-01-11')],
      earnLedger: [buildLedgerEntry(15)],
      escapeUses: [buildEscapeUse()],
      blockConfig: buildBlockConfig({ mode: 'hard' }),
      windDown: buildWindDown(),
      unknownKey: 'unknown value',
    },
  });
  return { services, app: await launchApp(services) };
}

function relaunchApp(app) {
  app.terminate();
  return launchApp(app.services);
}

/** Runs `action`, and fails each write to `storage` after the first `writeCount`. */
function runWithWriteLimit(storage, writeCount, action) {
  const { setItem, removeItem } = storage;
  let attemptCount = 0;
  function limitWrite(writeItem) {
    return (...parameters) => {
      attemptCount += 1;
      if (attemptCount > writeCount) throw new Error(`writeCount (${writeCount}) exceeded`);
      writeItem(...parameters);
    };
  }
  Object.assign(storage, { setItem: limitWrite(setItem), removeItem: limitWrite(removeItem) });
  action();
  Object.assign(storage, { setItem, removeItem });
}

it('starts from a device with every kind of native state', async () => {
  const { services } = await launchWithData();

  expect(readDevice(services)).toMatchObject({
    keys: expect.arrayContaining(['quarantine', 'unknownKey']),
    alarmIds: ['alarm-1'],
    retryAlarm: { alarmId: 'alarm-1' },
    reminderTime: '22:30',
    monitorIds: expect.arrayContaining([expect.any(String)]),
    isShieldActive: true,
  });
});

it('leaves no user key, alarm, native log, reminder, monitor or shield', async () => {
  const { services, app } = await launchWithData();
  services.alarmScheduler.stops = [
    {
      alarmId: 'alarm-1',
      scheduledAt: '2027-01-12T07:00:00+01:00',
      stoppedAt: services.clock.getNow(),
    },
  ];

  await eraseAllData(app);

  expect(readDevice(services)).toEqual(ERASED_DEVICE);
});

it('cancels an alarm whose scheduling is in progress during the erase', async () => {
  const { services, app } = await launchWithData();
  const { schedule } = services.alarmScheduler;
  let erasePromise;
  services.alarmScheduler.entries.clear();
  services.alarmScheduler.schedule = async (alarm) => {
    erasePromise = eraseAllData(app);
    await new Promise(setImmediate);
    return schedule(alarm);
  };

  await reconcileState(app);
  await erasePromise;

  expect(readDevice(services)).toEqual(ERASED_DEVICE);
});

describe('the next launch', () => {
  it.each(Array.from({ length: 60 }, (_, index) => index + 1))(
    'finishes an erase that was interrupted after %i writes',
    async (writeCount) => {
      const { services, app } = await launchWithData();
      runWithWriteLimit(services.storage, writeCount, app.persistence.eraseStoredData);

      await relaunchApp(app);

      expect(readDevice(services)).toEqual(ERASED_DEVICE);
    },
  );

  it.each(['alarmScheduler', 'blockEnforcer'])(
    'finishes an erase in which %s failed',
    async (serviceName) => {
      const { services, app } = await launchWithData();
      services[serviceName].isFailing = true;
      await eraseAllData(app);
      services[serviceName].isFailing = false;

      await relaunchApp(app);

      expect(readDevice(services)).toEqual(ERASED_DEVICE);
    },
  );
});

describe('an alarm saved while the erase is unfinished', () => {
  it('is stored, without the erased data, once the storage is writable', async () => {
    const { services, app } = await launchWithData();
    services.storage.isWritable = false;
    await eraseAllData(app);
    await saveAlarm(app, 'alarm-2', buildAlarm());
    services.storage.isWritable = true;

    await reconcileState(app);
    await relaunchApp(app);

    expect(readDevice(services)).toMatchObject({
      keys: ['alarms', 'formatVersion', 'hasCompletedOnboarding'],
      alarmIds: ['alarm-2'],
    });
  });

  it('replaces the erased alarm once the scheduler responds', async () => {
    const { services, app } = await launchWithData();
    services.alarmScheduler.isFailing = true;
    await eraseAllData(app);
    await saveAlarm(app, 'alarm-2', buildAlarm());
    await waitUntilIdle(app);
    services.alarmScheduler.isFailing = false;

    const { store } = await relaunchApp(app);

    expect(readDevice(services).alarmIds).toEqual(['alarm-2']);
    expect(store.getState().isErasePending).toBe(false);
  });

  it('is not cancelled by the retries of another step', async () => {
    const { services, app } = await launchWithData();
    services.blockEnforcer.isFailing = true;
    await eraseAllData(app);
    await saveAlarm(app, 'alarm-2', buildAlarm());

    await relaunchApp(app);

    expect(services.alarmScheduler.scheduleCalls).toEqual(['alarm-1', 'alarm-2']);
    expect(readDevice(services).alarmIds).toEqual(['alarm-2']);
  });
});
