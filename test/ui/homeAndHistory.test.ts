import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { toLocalDate } from '~/domain/time';
import { buildAlarm, buildWakeEvent } from '~test/builders/alarmBuilders';
import { buildEscapeUse, buildLedgerEntry } from '~test/builders/blockerBuilders';
import { buildNightEvent } from '~test/builders/historyBuilders';

import { openTab, pressControl, renderApp, setLifecycleState } from './renderApp';

function renderWithHistory() {
  return renderApp({
    now: '2027-01-12T20:00:00',
    data: {
      wakeEvents: [
        buildWakeEvent({ scheduledAt: '2027-01-06T07:00:00+01:00', outcome: 'skipped' }),
        buildWakeEvent({ completedAt: '2027-01-11T07:02:00+01:00' }),
      ],
      nightEvents: [
        buildNightEvent('2027-01-06', 'missed'),
        buildNightEvent('2027-01-10'),
        buildNightEvent('2027-01-11'),
      ],
      earnLedger: [buildLedgerEntry(30), buildLedgerEntry(-21)],
      escapeUses: [buildEscapeUse({ reason: 'Need the <b>address</b> 🏠' })],
    },
  });
}

describe('Home', () => {
  it.each([
    ['03:59', 'Good evening'],
    ['04:00', 'Good morning'],
    ['12:00', 'Good afternoon'],
    ['18:00', 'Good evening'],
  ])('at %s, shows the greeting "%s"', async (time, expectedGreeting) => {
    await renderApp({ now: `2027-01-14T${time}:00` });

    expect(screen.getByRole('heading', { name: expectedGreeting })).toBeOnTheScreen();
    expect(screen.getByText('Thursday 14 January')).toBeOnTheScreen();
  });

  it('opens History from the companion, with the same mood and counts', async () => {
    await renderWithHistory();

    await pressControl('Future you: Steady. 1 of 2 wake-ups and 2 of 3 nights in the last 7 days.');

    expect(screen.getByLabelText('Future you: Steady')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wake-ups: 1 of 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Nights: 2 of 3')).toBeOnTheScreen();
  });

  it('leaves no timer running in the background', async () => {
    const { services } = await renderApp({ data: { alarms: [buildAlarm()] } });

    await setLifecycleState(services, 'background');

    expect(services.clock.getTimerCount()).toBe(0);
  });

  it('drops the oldest date from the mood at midnight', async () => {
    const { jumpClockTo } = await renderWithHistory();

    await jumpClockTo('2027-01-13T00:00:00');

    expect(
      screen.getByLabelText(/^Future you: Sharp. 1 of 1 wake-up and 2 of 2 nights/),
    ).toBeOnTheScreen();
  });
});

describe('History', () => {
  it('opens the alarm editor from its empty state', async () => {
    await renderApp();
    await openTab('History');

    await pressControl('Add alarm');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  it('lists a day with its alarm outcome, wind-down result, minutes and escapes', async () => {
    await renderWithHistory();

    await openTab('History');

    expect(
      screen.getByRole('button', {
        name: 'Yesterday. Morning: Up at 7:02 AM. Night: Done 10:48 PM. 30 min earned · 21 spent. 1 escape',
      }),
    ).toBeOnTheScreen();
  });

  it('opens a day with each alarm and each escape', async () => {
    await renderWithHistory();
    await openTab('History');

    await pressControl(/^Yesterday\./);

    expect(screen.getByLabelText('7:00 AM · Work. 15 squats, done at 7:02 AM')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('11:30 PM · Escape hatch. Need the <b>address</b> 🏠'),
    ).toBeOnTheScreen();
  });

  it('renders only the first rows of ten years', async () => {
    const nightEvents = Array.from({ length: 3653 }, (_, index) =>
      buildNightEvent(toLocalDate(subDays('2027-01-10T12:00:00', index))),
    ).reverse();
    await renderApp({ data: { nightEvents } });

    await openTab('History');

    expect(screen.getAllByText('Done 10:48 PM')).toHaveLength(10);
  });
});
