import { setTimeZone } from '~test/timeZone';

import { ENFORCERS, launchBlocker } from './launchBlocker';

describe.each(ENFORCERS)('Hard Block 22:00–07:00, Mon–Fri, on the %s enforcer', (enforcer) => {
  function launchAt(now, config = {}) {
    return launchBlocker(enforcer, { now, mode: 'hard', ...config });
  }

  async function escapeAndTerminate(now) {
    const device = await launchAt(now);
    expect(await device.openEscapeHatch()).toBe('opened');
    device.terminateApp();
    return device;
  }

  describe('window', () => {
    it('starts and ends with the app terminated', async () => {
      const device = await launchAt('2027-01-11T12:00');
      device.terminateApp();

      expect(device.sampleShield('2027-01-11T21:59:59', '2027-01-11T22:00')).toEqual([false, true]);
      expect(device.sampleShield('2027-01-12T06:59:59', '2027-01-12T07:00')).toEqual([true, false]);
    });

    it.each([
      ['Saturday morning', '2027-01-23T06:00', true],
      ['Saturday night', '2027-01-23T23:00', false],
      ['Monday morning', '2027-01-25T06:00', false],
      ['Monday night', '2027-01-25T23:00', true],
    ])('follows its start weekday two weeks later, on %s', async (_, time, expected) => {
      const device = await launchAt('2027-01-11T12:00');
      device.terminateApp();

      expect(device.sampleShield(time)).toEqual([expected]);
    });

    it('runs from Saturday into Sunday', async () => {
      const device = await launchAt('2027-01-11T12:00', { weekdays: [6] });
      device.terminateApp();

      expect(device.sampleShield('2027-01-17T06:59', '2027-01-17T07:00')).toEqual([true, false]);
    });

    it('follows only the new hours after an edit', async () => {
      const device = await launchAt('2027-01-11T12:00');
      await device.saveConfig({ windowStart: '14:00', windowEnd: '14:15' });
      device.terminateApp();

      expect(device.sampleShield('2027-01-11T14:00', '2027-01-11T23:00')).toEqual([true, false]);
    });

    it('does not lift the Earn shield after a switch to Earn', async () => {
      const device = await launchAt('2027-01-11T12:00');
      await device.saveConfig({ mode: 'earn' });
      device.terminateApp();

      expect(device.sampleShield('2027-01-12T07:01')).toEqual([true]);
    });

    it('shields after one usage minute if its start callback is lost', async () => {
      const device = await launchAt('2027-01-11T12:00');
      device.terminateApp();
      device.screenTime.setCallbackDelivery('lost');
      device.clock.jumpTo('2027-01-11T22:30');
      device.screenTime.setCallbackDelivery('once');

      expect(await device.simulateUsage(60)).toBe(1);
    });

    it('ends at the next launch if its end callback is lost', async () => {
      const device = await launchAt('2027-01-11T23:00');
      device.terminateApp();
      device.screenTime.setCallbackDelivery('lost');
      expect(device.sampleShield('2027-01-12T08:00')).toEqual([true]);

      await device.relaunchApp();

      expect(device.screenTime.isShieldActive()).toBe(false);
    });

    it.each([
      { mode: 'earn' },
      { selectionToken: null },
      { windowEnd: '22:30' },
      { weekdays: [0] },
    ])('refuses the change %j while it is active', async (changes) => {
      const device = await launchAt('2027-01-11T23:00');

      expect(await device.saveConfig(changes)).toBe(false);
      expect(device.screenTime.isShieldActive()).toBe(true);
    });
  });

  describe('escape hatch', () => {
    it('logs the use with its normalized reason', async () => {
      const device = await launchAt('2027-01-12T00:05');

      await device.openEscapeHatch('  Need the\n address  ');

      expect(device.getState().escapeUses).toMatchObject([
        { windowDate: '2027-01-11', at: '2027-01-12T00:05:00+01:00', reason: 'Need the address' },
      ]);
    });

    it('ends after 10 minutes with the app terminated', async () => {
      const device = await escapeAndTerminate('2027-01-11T23:55');

      expect(device.sampleShield('2027-01-12T00:04:59', '2027-01-12T00:05')).toEqual([false, true]);
    });

    it('is not ended early by the usage thresholds of its window', async () => {
      const device = await escapeAndTerminate('2027-01-11T23:00');
      device.screenTime.setCallbackDelivery('repeated');

      expect(await device.simulateUsage(60)).toBe(10);
    });

    it('lasts 10 minutes across a time zone change', async () => {
      const device = await escapeAndTerminate('2027-01-11T23:30');
      setTimeZone('Europe/London');

      expect(await device.simulateUsage(60)).toBe(10);
    });

    it.each(['23:09', '23:30'])(
      'expires if the clock is set back from %s to 23:01',
      async (time) => {
        const device = await escapeAndTerminate('2027-01-11T23:00');
        device.clock.jumpTo(`2027-01-11T${time}`);
        device.clock.setWallClock('2027-01-11T23:01');

        await device.relaunchApp();

        expect(device.screenTime.isShieldActive()).toBe(true);
      },
    );

    it('stays expired after a reboot with the clock set back', async () => {
      const device = await escapeAndTerminate('2027-01-11T23:00');
      device.clock.jumpTo('2027-01-11T23:30');
      await device.relaunchApp();
      device.clock.setWallClock('2027-01-11T23:01');
      device.clock.setMonotonicMs(0);

      await device.relaunchApp();

      expect(device.screenTime.isShieldActive()).toBe(true);
    });

    it('keeps its end after a relaunch that finds no monitors', async () => {
      const device = await escapeAndTerminate('2027-01-11T23:00');
      device.clock.jumpTo('2027-01-11T23:04');
      device.screenTime.dropMonitors();

      await device.relaunchApp();
      device.terminateApp();

      expect(await device.simulateUsage(60)).toBe(6);
    });

    it('ends a minute late if its callback is lost', async () => {
      const device = await escapeAndTerminate('2027-01-11T23:00');
      device.screenTime.setCallbackDelivery('lost');
      expect(device.sampleShield('2027-01-11T23:10:30')).toEqual([false]);
      device.screenTime.setCallbackDelivery('once');

      expect(device.sampleShield('2027-01-11T23:11')).toEqual([true]);
    });

    it('is expired at a launch at 23:10:00 if it began at 23:00 and its callback is lost', async () => {
      const device = await escapeAndTerminate('2027-01-11T23:00');
      device.screenTime.setCallbackDelivery('lost');
      device.clock.jumpTo('2027-01-11T23:10:00');

      await device.relaunchApp();

      expect(device.screenTime.isShieldActive()).toBe(true);
    });

    it.each(['06:45', '06:49:30', '06:50', '06:55'])(
      'leaves no shield at 07:05 if it began at %s',
      async (time) => {
        const device = await escapeAndTerminate(`2027-01-12T${time}`);

        expect(device.sampleShield('2027-01-12T07:05', '2027-01-12T22:00')).toEqual([false, true]);
      },
    );

    it('is refused at 00:05 after a use at 23:30', async () => {
      const device = await escapeAndTerminate('2027-01-11T23:30');
      device.clock.jumpTo('2027-01-12T00:05');
      await device.relaunchApp();

      expect(await device.openEscapeHatch()).toBe('refused');
      expect(device.getState().escapeUses).toMatchObject([{ windowDate: '2027-01-11' }]);
    });

    it('is available on Tuesday although the end callback of Monday’s window is lost', async () => {
      const device = await escapeAndTerminate('2027-01-11T23:30');
      device.clock.jumpTo('2027-01-12T06:00');
      device.screenTime.setCallbackDelivery('lost');
      device.clock.jumpTo('2027-01-12T22:30');
      await device.relaunchApp();

      expect(await device.openEscapeHatch()).toBe('opened');
    });

    it('opens once for two simultaneous requests', async () => {
      const device = await launchAt('2027-01-11T23:00');

      const results = await Promise.all([device.openEscapeHatch(), device.openEscapeHatch()]);

      expect(results).toEqual(['opened', 'refused']);
    });

    it.each([
      ['outside a window', '2027-01-11T21:00', 'Need the address'],
      ['for a short reason', '2027-01-11T23:00', '  Too short  '],
    ])('is refused %s', async (_, now, reason) => {
      const device = await launchAt(now);

      expect(await device.openEscapeHatch(reason)).toBe('refused');
    });

    it('keeps the settings locked', async () => {
      const device = await launchAt('2027-01-11T23:00');
      await device.openEscapeHatch();

      expect(await device.saveConfig({ mode: 'earn' })).toBe(false);
    });
  });
});
