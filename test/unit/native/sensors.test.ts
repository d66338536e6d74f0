import { createNativeAccelerometer } from '~/services/native/nativeAccelerometer';
import { createNativeBattery } from '~/services/native/nativeBattery';
import { createEmitter } from '~test/fakes/emitter';

let events, listener;

beforeEach(() => {
  events = createEmitter();
  listener = jest.fn();
});

function addListener(handler) {
  return { remove: events.subscribe(handler) };
}

describe('accelerometer', () => {
  let sensor, unsubscribe;

  beforeEach(() => {
    sensor = { addListener, setUpdateInterval: jest.fn() };
    unsubscribe = createNativeAccelerometer(sensor).subscribe(listener);
  });

  it('requests a sample every 20 ms', () => {
    expect(sensor.setUpdateInterval).toHaveBeenCalledWith(20);
  });

  it('converts the timestamp from seconds to milliseconds', () => {
    events.emit({ timestamp: 12.5, x: 0.1, y: 0.2, z: -1 });

    expect(listener).toHaveBeenCalledWith({ timestampMs: 12_500, x: 0.1, y: 0.2, z: -1 });
  });

  it('removes its listener', () => {
    unsubscribe();

    expect(events.getListenerCount()).toBe(0);
  });
});

describe.each([
  ['UNKNOWN', false],
  ['UNPLUGGED', false],
  ['CHARGING', true],
  ['FULL', true],
])('battery state %s', (stateName, isPluggedIn) => {
  const BatteryState = { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3 };
  const battery = createNativeBattery({
    BatteryState,
    getBatteryStateAsync: async () => BatteryState[stateName],
    addBatteryStateListener: addListener,
  });

  it(`reads as isPluggedIn ${isPluggedIn}`, async () => {
    expect(await battery.isPluggedIn()).toBe(isPluggedIn);
  });

  it(`is emitted as isPluggedIn ${isPluggedIn}`, () => {
    battery.subscribe(listener);

    events.emit({ batteryState: BatteryState[stateName] });

    expect(listener).toHaveBeenCalledWith(isPluggedIn);
  });
});
