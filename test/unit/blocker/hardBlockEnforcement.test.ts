import { setTimeZone } from '~test/timeZone';

import { ENFORCERS, launchBlocker } from './launchBlocker';

describe.each(ENFORCERS)('Hard Block 22:00–07:00, Mon–Fri, on the %s enforcer', (enforcer) => {
  function launchAt(now, config = {}) {
    return launchBlocker(enforcer, { now, mode: 'hard', ...config });
  }

  async function escapeAndTerminate(now) {
    const phone = await launchAt(now);
    expect(await phone.openEscapeHatch()).toBe('opened');
    phone.terminateApp();
    return phone;
  }

  describe('window', () => {
    it('starts and ends with the app terminated', async () => {
      const phone = await launchAt('2027-01-11T12:00');
      phone.terminateApp();

      expect(phone.sampleShield('2027-01-11T21:59:59', '2027-01-11T22:00')).toEqual([false, true]);
      expect(phone.sampleShield('2027-01-12T06:59:59', '2027-01-12T07:00')).toEqual([true, false]);
    });

    it.each([
      ['Saturday morning', '2027-01-23T06:00', true],
      ['Saturday night', '2027-01-23T23:00', false],
      ['Monday morning', '2027-01-25T06:00', false],
      ['Monday night', '2027-01-25T23:00', true],
    ])('follows its start weekday two weeks later, on %s', async (_, time, expected) => {
      const phone = await launchAt('2027-01-11T12:00');
      phone.terminateApp();

      expect(phone.sampleShield(time)).toEqual([expected]);
    });

    it('runs from Saturday into Sunday', async () => {
      const phone = await launchAt('2027-01-11T12:00', { weekdays: [6] });
      phone.terminateApp();

      expect(phone.sampleShield('2027-01-17T06:59', '2027-01-17T07:00')).toEqual([true, false]);
    });

    it('follows only the new hours after an edit', async () => {
      const phone = await launchAt('2027-01-11T12:00');
      await phone.saveConfig({ windowStart: '14:00', windowEnd: '14:15' });
      phone.terminateApp();

      expect(phone.sampleShield('2027-01-11T14:00', '2027-01-11T23:00')).toEqual([true, false]);
    });

    it('does not lift the Earn shield after a switch to Earn', async () => {
      const phone = await launchAt('2027-01-11T12:00');
      await phone.saveConfig({ mode: 'earn' });
      phone.terminateApp();

      expect(phone.sampleShield('2027-01-12T07:01')).toEqual([true]);
    });

    it('shields after one usage minute if its start callback is lost', async () => {
      const phone = await launchAt('2027-01-11T12:00');
      phone.terminateApp();
      phone.screenTime.setCallbackDelivery('lost');
      phone.clock.jumpTo('2027-01-11T22:30');
      phone.screenTime.setCallbackDelivery('once');

      expect(await phone.simulateUsage(60)).toBe(1);
    });

    it('ends at the next launch if its end callback is lost', async () => {
      const phone = await launchAt('2027-01-11T23:00');
      phone.terminateApp();
      phone.screenTime.setCallbackDelivery('lost');
      expect(phone.sampleShield('2027-01-12T08:00')).toEqual([true]);

      await phone.relaunchApp();

      expect(phone.screenTime.isShieldActive()).toBe(false);
    });

    it.each([
      { mode: 'earn' },
      { selectionToken: null },
      { windowEnd: '22:30' },
      { weekdays: [0] },
    ])('refuses the change %j while it is active', async (changes) => {
      const phone = await launchAt('2027-01-11T23:00');

      expect(await phone.saveConfig(changes)).toBe(false);
      expect(phone.screenTime.isShieldActive()).toBe(true);
    });
  });

  describe('escape hatch', () => {
    it('logs the use with its normalized reason', async () => {
      const phone = await launchAt('2027-01-12T00:05');

      await phone.openEscapeHatch('  Need the\n address  ');

      expect(phone.getState().escapeUses).toMatchObject([
        { windowDate: '2027-01-11', at: '2027-01-12T00:05:00+01:00', reason: 'Need the address' },
      ]);
    });

    it('ends after 10 minutes with the app terminated', async () => {
      const phone = await escapeAndTerminate('2027-01-11T23:55');

      expect(phone.sampleShield('2027-01-12T00:04:59', '2027-01-12T00:05')).toEqual([false, true]);
    });

    it('is not cut short by the usage thresholds of its window', async () => {
      const phone = await escapeAndTerminate('2027-01-11T23:00');
      phone.screenTime.setCallbackDelivery('repeated');

      expect(await phone.simulateUsage(60)).toBe(10);
    });

    it('lasts 10 minutes across a time zone change', async () => {
      const phone = await escapeAndTerminate('2027-01-11T23:30');
      setTimeZone('Europe/London');

      expect(await phone.simulateUsage(60)).toBe(10);
    });

    it.each(['23:09', '23:30'])(
      'is over if the clock is set back from %s to 23:01',
      async (time) => {
        const phone = await escapeAndTerminate('2027-01-11T23:00');
        phone.clock.jumpTo(`2027-01-11T${time}`);
        phone.clock.setWallClock('2027-01-11T23:01');

        await phone.relaunchApp();

        expect(phone.screenTime.isShieldActive()).toBe(true);
      },
    );

    it('stays over after a reboot with the clock set back', async () => {
      const phone = await escapeAndTerminate('2027-01-11T23:00');
      phone.clock.jumpTo('2027-01-11T23:30');
      await phone.relaunchApp();
      phone.clock.setWallClock('2027-01-11T23:01');
      phone.clock.setMonotonicMs(0);

      await phone.relaunchApp();

      expect(phone.screenTime.isShieldActive()).toBe(true);
    });

    it('keeps its end after a relaunch that finds no monitors', async () => {
      const phone = await escapeAndTerminate('2027-01-11T23:00');
      phone.clock.jumpTo('2027-01-11T23:04');
      phone.screenTime.dropMonitors();

      await phone.relaunchApp();
      phone.terminateApp();

      expect(await phone.simulateUsage(60)).toBe(6);
    });

    it('ends a minute late if its callback is lost', async () => {
      const phone = await escapeAndTerminate('2027-01-11T23:00');
      phone.screenTime.setCallbackDelivery('lost');
      expect(phone.sampleShield('2027-01-11T23:10:30')).toEqual([false]);
      phone.screenTime.setCallbackDelivery('once');

      expect(phone.sampleShield('2027-01-11T23:11')).toEqual([true]);
    });

    it('is over at a launch at 23:10:00 if it began at 23:00 and its callback is lost', async () => {
      const phone = await escapeAndTerminate('2027-01-11T23:00');
      phone.screenTime.setCallbackDelivery('lost');
      phone.clock.jumpTo('2027-01-11T23:10:00');

      await phone.relaunchApp();

      expect(phone.screenTime.isShieldActive()).toBe(true);
    });

    it.each(['06:45', '06:49:30', '06:50', '06:55'])(
      'leaves no shield at 07:05 if it began at %s',
      async (time) => {
        const phone = await escapeAndTerminate(`2027-01-12T${time}`);

        expect(phone.sampleShield('2027-01-12T07:05', '2027-01-12T22:00')).toEqual([false, true]);
      },
    );

    it('is refused at 00:05 after a use at 23:30', async () => {
      const phone = await escapeAndTerminate('2027-01-11T23:30');
      phone.clock.jumpTo('2027-01-12T00:05');
      await phone.relaunchApp();

      expect(await phone.openEscapeHatch()).toBe('refused');
      expect(phone.getState().escapeUses).toMatchObject([{ windowDate: '2027-01-11' }]);
    });

    it('is available on Tuesday although the end callback of Monday’s window is lost', async () => {
      const phone = await escapeAndTerminate('2027-01-11T23:30');
      phone.clock.jumpTo('2027-01-12T06:00');
      phone.screenTime.setCallbackDelivery('lost');
      phone.clock.jumpTo('2027-01-12T22:30');
      await phone.relaunchApp();

      expect(await phone.openEscapeHatch()).toBe('opened');
    });

    it('opens once for two simultaneous requests', async () => {
      const phone = await launchAt('2027-01-11T23:00');

      const results = await Promise.all([phone.openEscapeHatch(), phone.openEscapeHatch()]);

      expect(results).toEqual(['opened', 'refused']);
    });

    it.each([
      ['outside a window', '2027-01-11T21:00', 'Need the address'],
      ['for a short reason', '2027-01-11T23:00', '  Too short  '],
    ])('is refused %s', async (_, now, reason) => {
      const phone = await launchAt(now);

      expect(await phone.openEscapeHatch(reason)).toBe('refused');
    });

    it('keeps the settings locked', async () => {
      const phone = await launchAt('2027-01-11T23:00');
      await phone.openEscapeHatch();

      expect(await phone.saveConfig({ mode: 'earn' })).toBe(false);
    });
  });
});
