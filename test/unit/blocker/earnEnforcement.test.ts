import { ENFORCERS, launchBlocker } from './launchBlocker';

describe.each(ENFORCERS)('Earn on the %s enforcer', (enforcer) => {
  async function launchAndTerminate(options) {
    const device = await launchBlocker(enforcer, options);
    device.terminateApp();
    return device;
  }

  describe('with the app running', () => {
    it('shields at balance 0', async () => {
      const device = await launchBlocker(enforcer);

      expect(device.screenTime.isShieldActive()).toBe(true);
    });

    it('lifts the shield when the last app is deselected', async () => {
      const device = await launchBlocker(enforcer);

      await device.saveConfig({ selectionToken: null });

      expect(device.screenTime.isShieldActive()).toBe(false);
    });

    it('debits each usage minute', async () => {
      const device = await launchBlocker(enforcer, { balanceMinutes: 15 });

      await device.simulateUsage(4);

      expect(device.getBalanceSeconds()).toBe(660);
    });

    it('debits a repeated report once', async () => {
      const device = await launchBlocker(enforcer, { balanceMinutes: 15 });
      device.screenTime.setCallbackDelivery('repeated');

      await device.simulateUsage(4);

      expect(device.getBalanceSeconds()).toBe(660);
    });

    it.each([
      [165, 900],
      [174, 360],
      [180, 0],
    ])(
      'credits a check-in at a balance of %i minutes with %i s',
      async (balanceMinutes, expected) => {
        const device = await launchBlocker(enforcer, { balanceMinutes });

        expect(await device.completeCheckIn()).toBe(expected);
        expect(device.getBalanceSeconds()).toBe(10_800);
      },
    );

    it('debits nothing in Hard Block mode', async () => {
      const device = await launchBlocker(enforcer, { balanceMinutes: 5 });
      await device.saveConfig({ mode: 'hard' });

      expect(await device.simulateUsage(20)).toBe(20);
      expect(device.getBalanceSeconds()).toBe(300);
    });
  });

  describe('with the app terminated', () => {
    it.each([1, 15, 180])(
      'shields after a balance of %i minutes is used',
      async (balanceMinutes) => {
        const device = await launchAndTerminate({ balanceMinutes });

        expect(await device.simulateUsage(200)).toBe(balanceMinutes);
      },
    );

    it('keeps counting across midnight', async () => {
      const device = await launchAndTerminate({ balanceMinutes: 15, now: '2027-01-11T23:50:00' });

      expect(await device.simulateUsage(60)).toBe(15);
    });

    it('dates each debit by its usage, not by the next launch', async () => {
      const device = await launchAndTerminate({ balanceMinutes: 15, now: '2027-01-11T23:58:00' });
      await device.simulateUsage(2);
      device.clock.jumpTo('2027-01-13T09:00:00');

      await device.relaunchApp();

      expect(device.getState().earnLedger.slice(1)).toMatchObject([
        { at: '2027-01-11T23:59:00+01:00', deltaSeconds: -60, source: 'usage' },
        { at: '2027-01-12T00:00:00+01:00', deltaSeconds: -60, source: 'usage' },
      ]);
    });

    it('adds a second check-in to the remaining minutes', async () => {
      const device = await launchBlocker(enforcer, { balanceMinutes: 15 });
      await device.simulateUsage(6);
      await device.completeCheckIn();
      device.terminateApp();

      expect(await device.simulateUsage(60)).toBe(24);
    });

    it('keeps the remaining minutes after the selection changes', async () => {
      const device = await launchBlocker(enforcer, { balanceMinutes: 15 });
      await device.simulateUsage(6);
      await device.saveConfig({ selectionToken: 'news' });
      device.terminateApp();

      expect(await device.simulateUsage(60)).toBe(9);
    });

    it('shields when the monitor expires, and the next launch restores the balance', async () => {
      const device = await launchAndTerminate({ balanceMinutes: 15 });
      expect(device.sampleShield('2027-01-17T12:00', '2027-01-18T12:00')).toEqual([false, true]);

      await device.relaunchApp();

      expect(await device.simulateUsage(60)).toBe(15);
    });

    it('counts in the week in which daylight saving ends', async () => {
      const device = await launchAndTerminate({
        balanceMinutes: 15,
        now: '2027-10-31T02:55+02:00',
      });

      expect(await device.simulateUsage(60)).toBe(15);
    });
  });

  describe('after a Screen Time fault', () => {
    it('debits lost minutes with the next report', async () => {
      const device = await launchBlocker(enforcer, { balanceMinutes: 15 });
      device.screenTime.setCallbackDelivery('lost');
      await device.simulateUsage(3);
      device.screenTime.setCallbackDelivery('once');

      await device.simulateUsage(1);

      expect(device.getBalanceSeconds()).toBe(660);
    });

    it('does not debit usage past the budget from the next credit', async () => {
      const device = await launchAndTerminate({ balanceMinutes: 15 });
      device.screenTime.setCallbackDelivery('lost');
      await device.simulateUsage(15);
      device.screenTime.setCallbackDelivery('once');
      expect(await device.simulateUsage(60)).toBe(1);
      await device.relaunchApp();

      await device.completeCheckIn();

      expect(device.getBalanceSeconds()).toBe(900);
    });

    it('does not shield when the thresholds fire early', async () => {
      const device = await launchAndTerminate({ balanceMinutes: 15 });

      device.screenTime.fireThresholdsEarly();

      expect(device.screenTime.isShieldActive()).toBe(false);
    });

    it('shields after the balance is used later, although the thresholds fired early', async () => {
      const device = await launchAndTerminate({ balanceMinutes: 15 });
      device.screenTime.fireThresholdsEarly();
      device.clock.jumpTo('2027-01-11T14:00:00');

      expect(await device.simulateUsage(60)).toBe(15);
    });

    it('allows at most twice the balance after early thresholds', async () => {
      const device = await launchAndTerminate({ balanceMinutes: 15 });
      device.screenTime.fireThresholdsEarly();

      expect(await device.simulateUsage(60)).toBe(30);
    });

    it('debits a balance that is used after the thresholds fired early', async () => {
      const device = await launchAndTerminate({ balanceMinutes: 15 });
      device.screenTime.fireThresholdsEarly();
      device.clock.jumpTo('2027-01-11T14:00:00');
      await device.simulateUsage(60);

      await device.relaunchApp();

      expect(device.getBalanceSeconds()).toBe(0);
    });

    it('debits only the usage before early thresholds, and counts the rest again', async () => {
      const device = await launchAndTerminate({ balanceMinutes: 15 });
      await device.simulateUsage(2);
      device.clock.jumpTo('2027-01-11T12:10:00');
      device.screenTime.fireThresholdsEarly();

      await device.relaunchApp();
      device.terminateApp();

      expect(await device.simulateUsage(60)).toBe(13);
    });

    it('restarts a lost monitor with the remaining minutes', async () => {
      const device = await launchAndTerminate({ balanceMinutes: 15 });
      await device.simulateUsage(5);
      device.screenTime.dropMonitors();

      await device.relaunchApp();
      device.terminateApp();

      expect(await device.simulateUsage(60)).toBe(10);
    });
  });

  describe('after thresholds fire early twice', () => {
    async function launchWithWallClockSession() {
      const device = await launchBlocker(enforcer, { balanceMinutes: 15 });
      await device.runAndWait(device.screenTime.fireThresholdsEarly);
      await device.runAndWait(device.screenTime.fireThresholdsEarly);
      return device;
    }

    it('shields after the balance has elapsed, with the app terminated', async () => {
      const device = await launchWithWallClockSession();
      device.terminateApp();

      expect(device.sampleShield('2027-01-11T12:14:59', '2027-01-11T12:15:00')).toEqual([
        false,
        true,
      ]);
    });

    it('debits each elapsed minute while the app runs', async () => {
      const device = await launchWithWallClockSession();

      await device.runAndWait(() => device.clock.jumpTo('2027-01-11T12:04:30'));

      expect(device.getBalanceSeconds()).toBe(660);
    });

    it('counts usage again after the next check-in', async () => {
      const device = await launchWithWallClockSession();
      await device.completeCheckIn();

      await device.runAndWait(() => device.clock.jumpTo('2027-01-11T18:00:00'));

      expect(await device.simulateUsage(60)).toBe(30);
    });
  });
});
