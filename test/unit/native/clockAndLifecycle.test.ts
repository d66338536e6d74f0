import { createNativeAppLifecycle } from '~/services/native/nativeAppLifecycle';
import { createNativeClock } from '~/services/native/nativeClock';
import { createTimeZoneGuard } from '~/services/native/timeZoneGuard';
import { createEmitter } from '~test/fakes/emitter';

let calendar, reloadApp, appStateChanges, lifecycle, clock, listener;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T07:00:00Z') });
  calendar = { timeZone: 'Europe/Berlin' };
  reloadApp = jest.fn();
  listener = jest.fn();
  appStateChanges = createEmitter();
  const appState = {
    currentState: 'unknown',
    addEventListener: (_name, handler) => ({ remove: appStateChanges.subscribe(handler) }),
  };
  const guard = createTimeZoneGuard({ getCalendars: () => [calendar] }, reloadApp);
  lifecycle = createNativeAppLifecycle(appState, guard);
  clock = createNativeClock({ getUptimeMs: () => 5000 }, guard);
});

afterEach(() => jest.useRealTimers());

describe('clock', () => {
  it('reads the wall clock and the uptime', () => {
    expect([clock.getNow(), clock.getMonotonicMs()]).toEqual([
      new Date('2027-01-11T07:00:00Z'),
      5000,
    ]);
  });

  it.each([
    ['setTimeout', 1],
    ['setInterval', 3],
  ])('fires a %s of 1 second %i times in 3 seconds', (method, expectedCount) => {
    clock[method](listener, 1000);

    jest.advanceTimersByTime(3000);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  it.each(['setTimeout', 'setInterval'])('cancels a %s', (method) => {
    const cancelTimer = clock[method](listener, 1000);

    cancelTimer();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('lifecycle', () => {
  it('reports the unknown launch state as inactive', () => {
    expect(lifecycle.getState()).toBe('inactive');
  });

  it('reports each change', () => {
    lifecycle.subscribe(listener);

    ['active', 'inactive', 'background'].forEach(appStateChanges.emit);

    expect(listener.mock.calls.flat()).toEqual(['active', 'inactive', 'background']);
  });
});

describe('after a time zone change', () => {
  beforeEach(() => {
    lifecycle.subscribe(listener);
    clock.setTimeout(listener, 1000);
    calendar.timeZone = 'Europe/London';
    jest.advanceTimersByTime(1000);
    appStateChanges.emit('active');
  });

  it('reloads the app once', () => {
    expect(reloadApp).toHaveBeenCalledTimes(1);
  });

  it('calls no timeout or lifecycle listener', () => {
    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the time zone that Date still uses', () => {
    expect(clock.getTimeZone()).toBe('Europe/Berlin');
  });
});
