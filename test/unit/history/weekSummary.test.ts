import { summarizeWeek } from '~/domain/weekSummary';
import { presentWeek } from '~/features/history/weekPresentation';
import { buildWakeEvent } from '~test/builders/alarmBuilders';
import { buildLedgerEntry } from '~test/builders/blockerBuilders';
import { buildHistoryRecords, buildNightEvent } from '~test/builders/historyBuilders';
import { setTimeZone, TIME_ZONES } from '~test/timeZone';

function summarizeRecords(records, now = '2027-01-14T21:40:00') {
  return summarizeWeek(buildHistoryRecords(records), new Date(now));
}

describe('summarizeWeek', () => {
  it('counts only the current date and the 6 before it', () => {
    const nightEvents = ['2027-01-07', '2027-01-08', '2027-01-14', '2027-01-15'].map((date) =>
      buildNightEvent(date),
    );

    const { nightCounts } = summarizeRecords({ nightEvents });

    expect(nightCounts).toEqual({ completedCount: 2, scheduledCount: 2 });
  });

  it('does not count pending events', () => {
    const { mood } = summarizeRecords({
      wakeEvents: [buildWakeEvent({ outcome: 'pending' })],
      nightEvents: [buildNightEvent('2027-01-14', 'pending')],
    });

    expect(mood).toBe('new');
  });

  it('counts each of two wake events on one date', () => {
    const { wakeCounts } = summarizeRecords({
      wakeEvents: [buildWakeEvent(), buildWakeEvent({ alarmId: 'alarm-2', outcome: 'skipped' })],
    });

    expect(wakeCounts).toEqual({ completedCount: 1, scheduledCount: 2 });
  });

  it('derives the mood from wake and night events together', () => {
    const { mood } = summarizeRecords({
      wakeEvents: [buildWakeEvent()],
      nightEvents: [buildNightEvent('2027-01-11', 'missed')],
    });

    expect(mood).toBe('steady');
  });

  it.each(TIME_ZONES)('keeps a record on its recorded date in %s', (timeZone) => {
    setTimeZone(timeZone);

    const { days } = summarizeRecords({
      wakeEvents: [buildWakeEvent({ scheduledAt: '2027-01-08T00:30:00+09:00' })],
    });

    expect(days[0]).toMatchObject({ date: '2027-01-08', morningOutcome: 'completed' });
  });

  it.each([
    ['Europe/Berlin', '2027-03-29T00:00:00', '23 24 25 26 27 28 29'],
    ['America/Santiago', '2027-09-05T00:00:00', '30 31 01 02 03 04 05'],
    ['America/Santiago', '2027-09-08T00:00:00', '02 03 04 05 06 07 08'],
    ['America/Santiago', '2027-09-11T00:00:00', '05 06 07 08 09 10 11'],
  ])('has 7 dates across daylight saving in %s at %s', (timeZone, now, expectedDaysOfMonth) => {
    setTimeZone(timeZone);

    const { days } = summarizeRecords({}, now);

    expect(days.map(({ date }) => date.slice(8)).join(' ')).toBe(expectedDaysOfMonth);
  });
});

describe('presentWeek', () => {
  function presentRecords(records) {
    return presentWeek(summarizeRecords(records), '2027-01-14', false);
  }

  it('has no values and no axis for a week without data', () => {
    const { statistics, axisMaxMinutes } = presentRecords({});

    expect(statistics.map(({ value }) => value)).toEqual([null, null, null]);
    expect(axisMaxMinutes).toBe(0);
  });

  it('sums the debits of the week', () => {
    const { statistics } = presentRecords({
      earnLedger: [
        buildLedgerEntry(-5, '2027-01-07T23:59:00+01:00'),
        buildLedgerEntry(90),
        buildLedgerEntry(-50),
        buildLedgerEntry(-25, '2027-01-14T10:00:00+01:00'),
      ],
    });

    expect(statistics[2]).toEqual({ label: 'Spent', value: '1 h 15' });
  });

  it('rounds the axis up to the next 10 minutes', () => {
    const { axisMaxMinutes } = presentRecords({
      earnLedger: [buildLedgerEntry(15), buildLedgerEntry(-32)],
    });

    expect(axisMaxMinutes).toBe(40);
  });
});
