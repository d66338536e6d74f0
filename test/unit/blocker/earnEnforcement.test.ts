import { ENFORCERS, launchBlocker } from './launchBlocker';

describe.each(ENFORCERS)('Earn on the %s enforcer', (enforcer) => {
  async function launchAndTerminate(options) {
    const phone = await launchBlocker(enforcer, options);
    phone.terminateApp();
    return phone;
  }

  describe('with the app running', () => {
    it('shields at balance 0', async () => {
      const phone = await launchBlocker(enforcer);

      expect(phone.screenTime.isShieldActive()).toBe(true);
    });

    it('lifts the shield when the last app is deselected', async () => {
      const phone = await launchBlocker(enforcer);

      await phone.saveConfig({ selectionToken: null });

      expect(phone.screenTime.isShieldActive()).toBe(false);
    });

    it('debits each usage minute', async () => {
      const phone = await launchBlocker(enforcer, { balanceMinutes: 15 });

      await phone.simulateUsage(4);

      expect(phone.getBalanceSeconds()).toBe(660);
    });

    it('debits a repeated report once', async () => {
      const phone = await launchBlocker(enforcer, { balanceMinutes: 15 });
      phone.screenTime.setCallbackDelivery('repeated');

      await phone.simulateUsage(4);

      expect(phone.getBalanceSeconds()).toBe(660);
    });

    it.each([
      [165, 900],
      [174, 360],
      [180, 0],
    ])(
      'credits a check-in at a balance of %i minutes with %i s',
      async (balanceMinutes, expected) => {
        const phone = await launchBlocker(enforcer, { balanceMinutes });

        expect(await phone.completeCheckIn()).toBe(expected);
        expect(phone.getBalanceSeconds()).toBe(10_800);
      },
    );

    it('debits nothing in Hard Block mode', async () => {
      const phone = await launchBlocker(enforcer, { balanceMinutes: 5 });
      await phone.saveConfig({ mode: 'hard' });

      expect(await phone.simulateUsage(20)).toBe(20);
      expect(phone.getBalanceSeconds()).toBe(300);
    });
  });

  describe('with the app terminated', () => {
    it.each([1, 15, 180])(
      'shields after a balance of %i minutes is used',
      async (balanceMinutes) => {
        const phone = await launchAndTerminate({ balanceMinutes });

        expect(await phone.simulateUsage(200)).toBe(balanceMinutes);
      },
    );

    it('keeps counting across midnight', async () => {
      const phone = await launchAndTerminate({ balanceMinutes: 15, now: '2027-01-11T23:50:00' });

      expect(await phone.simulateUsage(60)).toBe(15);
    });

    it('dates each debit by its usage, not by the next launch', async () => {
      const phone = await launchAndTerminate({ balanceMinutes: 15, now: '2027-01-11T23:58:00' });
      await phone.simulateUsage(2);
      phone.clock.jumpTo('2027-01-13T09:00:00');

      await phone.relaunchApp();

      expect(phone.getState().earnLedger.slice(1)).toMatchObject([
        { at: '2027-01-11T23:59:00+01:00', deltaSeconds: -60, source: 'usage' },
        { at: '2027-01-12T00:00:00+01:00', deltaSeconds: -60, source: 'usage' },
      ]);
    });

    it('adds a second check-in to the remaining minutes', async () => {
      const phone = await launchBlocker(enforcer, { balanceMinutes: 15 });
      await phone.simulateUsage(6);
      await phone.completeCheckIn();
      phone.terminateApp();

      expect(await phone.simulateUsage(60)).toBe(24);
    });

    it('keeps the remaining minutes after the selection changes', async () => {
      const phone = await launchBlocker(enforcer, { balanceMinutes: 15 });
      await phone.simulateUsage(6);
      await phone.saveConfig({ selectionToken: 'news' });
      phone.terminateApp();

      expect(await phone.simulateUsage(60)).toBe(9);
    });

    it('shields when the monitor expires, and the next launch restores the balance', async () => {
      const phone = await launchAndTerminate({ balanceMinutes: 15 });
      expect(phone.sampleShield('2027-01-17T12:00', '2027-01-18T12:00')).toEqual([false, true]);

      await phone.relaunchApp();

      expect(await phone.simulateUsage(60)).toBe(15);
    });

    it('counts in the week in which daylight saving ends', async () => {
      const phone = await launchAndTerminate({ balanceMinutes: 15, now: '2027-10-31T02:55+02:00' });

      expect(await phone.simulateUsage(60)).toBe(15);
    });
  });

  describe('after a Screen Time fault', () => {
    it('debits lost minutes with the next report', async () => {
      const phone = await launchBlocker(enforcer, { balanceMinutes: 15 });
      phone.screenTime.setCallbackDelivery('lost');
      await phone.simulateUsage(3);
      phone.screenTime.setCallbackDelivery('once');

      await phone.simulateUsage(1);

      expect(phone.getBalanceSeconds()).toBe(660);
    });

    it('has 15:00 after a credit of 900 s, 16 usage minutes and a credit of 900 s', async () => {
      const phone = await launchAndTerminate({ balanceMinutes: 15 });
      phone.screenTime.setCallbackDelivery('lost');
      await phone.simulateUsage(15);
      phone.screenTime.setCallbackDelivery('once');
      expect(await phone.simulateUsage(60)).toBe(1);
      await phone.relaunchApp();

      await phone.completeCheckIn();

      expect(phone.getBalanceSeconds()).toBe(900);
    });

    it('does not shield when the thresholds fire early', async () => {
      const phone = await launchAndTerminate({ balanceMinutes: 15 });

      phone.screenTime.fireThresholdsEarly();

      expect(phone.screenTime.isShieldActive()).toBe(false);
    });

    it('shields after the balance is used later, although the thresholds fired early', async () => {
      const phone = await launchAndTerminate({ balanceMinutes: 15 });
      phone.screenTime.fireThresholdsEarly();
      phone.clock.jumpTo('2027-01-11T14:00:00');

      expect(await phone.simulateUsage(60)).toBe(15);
    });

    it('allows at most twice the balance after early thresholds', async () => {
      const phone = await launchAndTerminate({ balanceMinutes: 15 });
      phone.screenTime.fireThresholdsEarly();

      expect(await phone.simulateUsage(60)).toBe(30);
    });

    it('debits a balance that is used after the thresholds fired early', async () => {
      const phone = await launchAndTerminate({ balanceMinutes: 15 });
      phone.screenTime.fireThresholdsEarly();
      phone.clock.jumpTo('2027-01-11T14:00:00');
      await phone.simulateUsage(60);

      await phone.relaunchApp();

      expect(phone.getBalanceSeconds()).toBe(0);
    });

    it('debits only the usage before early thresholds, and counts the rest again', async () => {
      const phone = await launchAndTerminate({ balanceMinutes: 15 });
      await phone.simulateUsage(2);
      phone.clock.jumpTo('2027-01-11T12:10:00');
      phone.screenTime.fireThresholdsEarly();

      await phone.relaunchApp();
      phone.terminateApp();

      expect(await phone.simulateUsage(60)).toBe(13);
    });

    it('restarts a lost monitor with the remaining minutes', async () => {
      const phone = await launchAndTerminate({ balanceMinutes: 15 });
      await phone.simulateUsage(5);
      phone.screenTime.dropMonitors();

      await phone.relaunchApp();
      phone.terminateApp();

      expect(await phone.simulateUsage(60)).toBe(10);
    });
  });

  describe('after thresholds fire early twice', () => {
    async function launchWithWallClockSession() {
      const phone = await launchBlocker(enforcer, { balanceMinutes: 15 });
      await phone.runAndWait(phone.screenTime.fireThresholdsEarly);
      await phone.runAndWait(phone.screenTime.fireThresholdsEarly);
      return phone;
    }

    it('shields after the balance has elapsed, with the app terminated', async () => {
      const phone = await launchWithWallClockSession();
      phone.terminateApp();

      expect(phone.sampleShield('2027-01-11T12:14:59', '2027-01-11T12:15:00')).toEqual([
        false,
        true,
      ]);
    });

    it('debits each elapsed minute while the app runs', async () => {
      const phone = await launchWithWallClockSession();

      await phone.runAndWait(() => phone.clock.jumpTo('2027-01-11T12:04:30'));

      expect(phone.getBalanceSeconds()).toBe(660);
    });

    it('counts usage again after the next check-in', async () => {
      const phone = await launchWithWallClockSession();
      await phone.completeCheckIn();

      await phone.runAndWait(() => phone.clock.jumpTo('2027-01-11T18:00:00'));

      expect(await phone.simulateUsage(60)).toBe(30);
    });
  });
});
