import { getHistoryDay, listHistoryDays } from '~/domain/history';
import { presentWakeEvent } from '~/features/history/dayDetailPresentation';
import { presentDay } from '~/features/history/dayPresentation';
import { buildWakeEvent } from '~test/builders/alarmBuilders';
import { buildEscapeUse, buildLedgerEntry } from '~test/builders/blockerBuilders';
import { buildHistoryRecords, buildNightEvent } from '~test/builders/historyBuilders';

function presentRecords(records, date = '2027-01-11', is24HourClock = false) {
  return presentDay(getHistoryDay(buildHistoryRecords(records), date), '2027-01-14', is24HourClock);
}

describe('listHistoryDays', () => {
  it('lists each date with any kind of record, newest first', () => {
    const records = buildHistoryRecords({
      wakeEvents: [buildWakeEvent()],
      nightEvents: [buildNightEvent('2026-12-31'), buildNightEvent('2027-01-11')],
      earnLedger: [buildLedgerEntry(15, '2027-01-13T12:00:00+01:00')],
      escapeUses: [buildEscapeUse({ at: '2027-01-12T00:05:00+01:00' })],
    });

    const dates = listHistoryDays(records).map(({ date }) => date);

    expect(dates).toEqual(['2027-01-13', '2027-01-12', '2027-01-11', '2026-12-31']);
  });

  it('omits a date that has only a pending event', () => {
    const records = buildHistoryRecords({
      nightEvents: [buildNightEvent('2027-01-11', 'pending')],
    });

    expect(listHistoryDays(records)).toEqual([]);
  });
});

describe('presentDay', () => {
  it.each([
    ['2027-01-15', 'Fri 15 Jan'],
    ['2027-01-14', 'Today'],
    ['2027-01-13', 'Yesterday'],
    ['2027-01-12', 'Tue 12 Jan'],
    ['2026-12-31', 'Thu 31 Dec 2026'],
  ])('titles %s as %s on 14 January 2027', (date, expectedTitle) => {
    expect(presentRecords({}, date).title).toBe(expectedTitle);
  });

  it('reports neither a zero nor a failure for a date without data', () => {
    expect(presentRecords({})).toMatchObject({
      morning: { status: 'none' },
      night: { status: 'none' },
      minutes: null,
      escapes: null,
    });
  });

  it('marks a morning as failed with one skip among two wake events', () => {
    const { morning } = presentRecords({
      wakeEvents: [buildWakeEvent(), buildWakeEvent({ alarmId: 'alarm-2', outcome: 'skipped' })],
    });

    expect(morning).toEqual({ status: 'failed', label: 'Skipped 1 of 2' });
  });

  it('keeps a night that was completed after midnight on its evening', () => {
    const nightEvent = {
      ...buildNightEvent('2027-01-11'),
      completedAt: '2027-01-12T00:10:00+01:00',
    };

    expect(presentRecords({ nightEvents: [nightEvent] }).night.label).toBe('Done 12:10 AM');
  });

  it('follows the 24-hour setting', () => {
    const { night } = presentRecords(
      { nightEvents: [buildNightEvent('2027-01-11')] },
      '2027-01-11',
      true,
    );

    expect(night.label).toBe('Done 22:48');
  });
});

describe('presentWakeEvent', () => {
  it.each([
    [{ outcome: 'skipped' }, '15 squats, skipped'],
    [{ outcome: 'skipped', repsDone: 7 }, '15 squats, skipped after 7 reps'],
    [{ completedMissionType: 'waterPhoto' }, 'Glass of water, done at 7:00 AM'],
  ])('describes %j as "%s"', (overrides, expectedLabel) => {
    expect(presentWakeEvent(buildWakeEvent(overrides), false).label).toBe(expectedLabel);
  });

  it('uses the default label for an empty label', () => {
    expect(presentWakeEvent(buildWakeEvent({ label: '' }), false).title).toBe('7:00 AM · Alarm');
  });
});
