import { screen } from '@testing-library/react-native';

import { buildWindDown } from '~test/builders/windDownBuilders';

import { pressControl, renderApp } from './renderApp';
import { openRun, renderWindDown } from './renderWindDown';

describe('Home card', () => {
  it.each([
    ['2027-01-11T21:40:00', 'Wind-down: 10:30 PM. In 50 min'],
    ['2027-01-11T23:00:00', 'Wind-down: 10:30 PM. Time to start'],
    ['2027-01-12T08:00:00', 'Wind-down: 10:30 PM. Last night missed'],
  ])('at %s, reads "%s"', async (now, expected) => {
    await renderApp({ now, data: { windDown: buildWindDown() } });

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  it('opens the empty tab before the wind-down is set up', async () => {
    await renderApp();

    await pressControl('Wind-down: Not set. Plan your evening');

    expect(screen.getByText('No wind-down yet')).toBeOnTheScreen();
  });
});

describe('tab', () => {
  it('shows the plan', async () => {
    await renderWindDown();

    expect(screen.getByLabelText('Tonight at 10:30 PM. In 30 min')).toBeOnTheScreen();
    expect(screen.getByText('2 steps · 7 min')).toBeOnTheScreen();
    expect(screen.getByText('Plug in your phone')).toBeOnTheScreen();
  });

  it('offers only practice before the night opens', async () => {
    await renderWindDown({}, { now: '2027-01-11T12:00:00' });

    expect(screen.getByText('A wind-down counts from 6:30 PM.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Start wind-down')).toBeNull();
  });

  it('says that last night was missed', async () => {
    await renderWindDown({}, { now: '2027-01-12T08:00:00' });

    expect(screen.getByText('Last night was missed')).toBeOnTheScreen();
  });

  it.each([
    ['Continue', '4:00 left'],
    ['Start over', '2:00 left'],
  ])('on "%s" 3 minutes into a closed run, shows %s', async (label, expected) => {
    const { advanceClock } = await openRun();
    await pressControl('Close');
    await advanceClock(180_000);

    await pressControl(label);

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  it('enables a disabled wind-down', async () => {
    const { services } = await renderWindDown({ enabled: false });

    await pressControl('Turn on wind-down');

    expect(services.reminders.scheduledTime).toBe('22:30');
  });
});

describe('reminder notice', () => {
  it('opens Settings if notifications are denied', async () => {
    const { services } = await renderWindDown({}, { permissions: { notifications: 'denied' } });

    await pressControl('Allow notifications');

    expect(screen.getByText('You won’t get a reminder')).toBeOnTheScreen();
    expect(services.permissions.openSettingsCount).toBe(1);
  });

  it('shows if the system refuses the reminder', async () => {
    const { services } = await renderWindDown({ enabled: false });
    services.reminders.schedule = () => Promise.reject(new Error('refused'));

    await pressControl('Turn on wind-down');

    expect(screen.getByText(/^iOS didn’t accept the reminder/)).toBeOnTheScreen();
  });
});
