import { screen } from '@testing-library/react-native';

import { buildLedgerEntry } from '~test/builders/blockerBuilders';

import { pressControl, runAndFlush } from './renderApp';
import { renderBlocker } from './renderBlocker';

function renderWithBalance(minutes) {
  return renderBlocker({ data: { earnLedger: [buildLedgerEntry(minutes)] } });
}

async function performCheckIn(app, repCount = 15) {
  await pressControl(/^Check in for/);
  await pressControl('Start: 15 squats');
  await app.performReps('squat', repCount);
}

describe('check-in', () => {
  it('acceptance 6: shows 15:00 and opens the apps after a check-in at balance 0', async () => {
    const app = await renderBlocker();
    expect(app.blockEnforcer.isShieldActive()).toBe(true);

    await performCheckIn(app);
    expect(screen.getByLabelText('You earned it. +15 minutes')).toBeOnTheScreen();
    await pressControl('Done');

    expect(screen.getByLabelText('15:00, Left to spend')).toBeOnTheScreen();
    expect(screen.getByText('Apps open')).toBeOnTheScreen();
    expect(app.blockEnforcer.isShieldActive()).toBe(false);
  });

  it('credits a photo of a glass of water', async () => {
    const { scene } = await renderBlocker();
    await pressControl(/^Check in for/);
    await pressControl('Glass of water', 'radio');
    await pressControl(/^Start/);
    scene.setSubject('glass');

    await pressControl('Take photo');

    expect(screen.getByText(/^Your balance is 15:00/)).toBeOnTheScreen();
  });

  it('credits nothing if it is closed at 14 reps', async () => {
    const app = await renderBlocker();
    await performCheckIn(app, 14);

    await pressControl('Close');

    expect(screen.getByLabelText('00:00, Left to spend')).toBeOnTheScreen();
  });

  it('shows the reduced credit near the balance limit before it starts', async () => {
    await renderWithBalance(174);

    await pressControl('Check in for 6 min');

    expect(
      screen.getByText(
        'Your balance holds up to 180 minutes, so this check-in adds 6 instead of 15.',
      ),
    ).toBeOnTheScreen();
  });

  it('is unavailable at the balance limit', async () => {
    await renderWithBalance(180);

    expect(screen.getByRole('button', { name: 'Balance is full' })).toBeDisabled();
  });
});

describe('spending', () => {
  it('acceptance 7: shields again after the last minute is used', async () => {
    const { blockEnforcer } = await renderWithBalance(1);
    expect(blockEnforcer.isShieldActive()).toBe(false);

    await runAndFlush(blockEnforcer.simulateUsageMinute);

    expect(blockEnforcer.isShieldActive()).toBe(true);
    expect(screen.getByLabelText('00:00, Left to spend')).toBeOnTheScreen();
    expect(screen.getByText('Apps shielded')).toBeOnTheScreen();
  });

  it('shows the totals of today only', async () => {
    const earnLedger = [
      buildLedgerEntry(5, '2027-01-10T23:59:00+01:00'),
      buildLedgerEntry(30),
      buildLedgerEntry(-21),
    ];

    await renderBlocker({ data: { earnLedger } });

    expect(screen.getByText('Today: 30 min earned, 21 min spent.')).toBeOnTheScreen();
  });

  it('keeps the balance while the apps are closed', async () => {
    const { advanceClock } = await renderWithBalance(9);

    await advanceClock(3_600_000);

    expect(screen.getByLabelText('09:00, Left to spend')).toBeOnTheScreen();
  });

  it('shows a banner during a wall-clock session', async () => {
    const { blockEnforcer } = await renderWithBalance(9);

    await runAndFlush(blockEnforcer.fireThresholdsEarly);
    await runAndFlush(blockEnforcer.fireThresholdsEarly);

    expect(screen.getByText('Counting by the clock')).toBeOnTheScreen();
  });
});

describe('unresponsive framework', () => {
  it('shows the credit without waiting for the monitor to start', async () => {
    const app = await renderBlocker();
    app.blockEnforcer.suspendMonitorStarts();

    await performCheckIn(app);
    await pressControl('Done');

    expect(screen.getByLabelText('15:00, Left to spend')).toBeOnTheScreen();
  });

  it('reports a failure, and opens the apps after "Try again"', async () => {
    const app = await renderBlocker();
    app.blockEnforcer.isFailing = true;
    await performCheckIn(app);
    expect(screen.getByText(/^Your balance is 15:00. It’s saved, but/)).toBeOnTheScreen();
    await pressControl('Done');
    app.blockEnforcer.isFailing = false;

    await pressControl('Try again');

    expect(screen.getByText('Apps open')).toBeOnTheScreen();
    expect(app.blockEnforcer.isShieldActive()).toBe(false);
  });
});
