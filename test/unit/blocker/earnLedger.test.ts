import { compactLedger, computeBalanceSeconds, sumLedgerByDate } from '~/domain/earnLedger';
import { buildLedgerEntry } from '~test/builders/blockerBuilders';

import { launchBlocker } from './launchBlocker';

const ENTRIES = [
  buildLedgerEntry(15, '2027-01-11T09:00:00+01:00'),
  buildLedgerEntry(-1, '2027-01-11T09:01:00+01:00'),
  buildLedgerEntry(15, '2027-01-11T20:00:00+01:00'),
  buildLedgerEntry(-2, '2027-01-11T23:30:00-08:00'),
  buildLedgerEntry(-1, '2027-01-12T08:00:00-08:00'),
  buildLedgerEntry(-1, '2027-01-12T08:01:00-08:00'),
];

describe('computeBalanceSeconds', () => {
  it('sums credits and debits', () => {
    expect(computeBalanceSeconds(ENTRIES)).toBe(1500);
  });

  it('floors the sum at 0', () => {
    expect(computeBalanceSeconds([buildLedgerEntry(1), buildLedgerEntry(-2)])).toBe(0);
  });
});

describe('sumLedgerByDate', () => {
  it('groups by the date in the time zone of each record', () => {
    expect([...sumLedgerByDate(ENTRIES)]).toEqual([
      ['2027-01-11', { earnedSeconds: 1800, spentSeconds: 180 }],
      ['2027-01-12', { earnedSeconds: 0, spentSeconds: 120 }],
    ]);
  });
});

describe('compactLedger', () => {
  it('merges each date before the cutoff into one credit and one debit', () => {
    const deltas = compactLedger(ENTRIES, '2027-01-12').map(({ deltaSeconds }) => deltaSeconds);

    expect(deltas).toEqual([1800, -180, -60, -60]);
  });

  it('keeps the totals of each date', () => {
    expect(sumLedgerByDate(compactLedger(ENTRIES, '2027-02-01'))).toEqual(sumLedgerByDate(ENTRIES));
  });

  it('returns the same array if there is nothing to merge', () => {
    const compactedEntries = compactLedger(ENTRIES, '2027-02-01');

    expect(compactLedger(compactedEntries, '2027-02-01')).toBe(compactedEntries);
  });

  it.each([
    ['2027-02-10T23:59', [900, -60, -60, -60]],
    ['2027-02-11T00:00', [900, -180]],
  ])('stores the entries of 11 January at %s as %j', async (now, expectedDeltas) => {
    const device = await launchBlocker('native', { balanceMinutes: 15 });
    device.terminateApp();
    await device.simulateUsage(3);
    device.clock.jumpTo(now);

    await device.relaunchApp();

    expect(device.getState().earnLedger.map(({ deltaSeconds }) => deltaSeconds)).toEqual(
      expectedDeltas,
    );
  });
});
