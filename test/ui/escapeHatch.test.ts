import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, runAndFlush, typeText } from './renderApp';
import { renderBlocker } from './renderBlocker';

const REASON = 'Need the address';

async function openEscapeForm({ reason = REASON, now = '2027-01-11T23:00' } = {}) {
  const app = await renderBlocker({ now, config: { mode: 'hard' } });
  await pressControl('Use escape hatch');
  await typeText('Reason', reason);
  return app;
}

function fireHoldEvent(eventName) {
  return runAndFlush(() =>
    fireEvent(screen.getByRole('button', { name: 'Hold for 60 seconds' }), eventName),
  );
}

async function holdButton(app, seconds) {
  await fireHoldEvent('pressIn');
  await app.advanceClock(seconds * 1000);
}

it('acceptance 8: opens the apps for 10 minutes, and refuses a second attempt in the window', async () => {
  const app = await openEscapeForm();

  await holdButton(app, 60);
  await pressControl('Done');
  expect(screen.getByLabelText('10:00, Until 11:11 PM')).toBeOnTheScreen();
  await app.advanceClock(599_000);
  expect(screen.getByLabelText('00:01, Until 11:11 PM')).toBeOnTheScreen();
  expect(app.blockEnforcer.isShieldActive()).toBe(false);
  await app.advanceClock(1000);
  expect(app.blockEnforcer.isShieldActive()).toBe(true);

  await pressControl('Escape hatch, Used at 11:01 PM');
  expect(screen.getByText('Already used in this block')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Hold for 60 seconds' })).toBeNull();
  expect(app.store.getState().escapeUses).toMatchObject([{ reason: REASON }]);
});

it.each([
  ['Too short', 'Write at least 10 characters first.'],
  ['a'.repeat(205), 'Use 200 characters or fewer. This reason has 205.'],
])('does not start the hold with invalid reason %#', async (reason, expected) => {
  const app = await openEscapeForm({ reason });

  await holdButton(app, 60);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(app.blockEnforcer.isShieldActive()).toBe(true);
});

it('restarts the count after the button is released', async () => {
  const app = await openEscapeForm();
  await holdButton(app, 59);

  await fireHoldEvent('pressOut');
  await holdButton(app, 2);

  expect(screen.getByLabelText('58 seconds left')).toBeOnTheScreen();
});

it.each(['inactive', 'background'])('resets the hold when the app becomes %s', async (state) => {
  const app = await openEscapeForm();
  await holdButton(app, 30);

  await runAndFlush(() => {
    app.services.appLifecycle.setState(state);
    app.services.clock.advanceBy(60_000);
    app.services.appLifecycle.setState('active');
  });

  expect(screen.getByLabelText('60 seconds left')).toBeOnTheScreen();
});

it('does not advance the hold when the wall clock changes', async () => {
  const app = await openEscapeForm();
  await holdButton(app, 10);

  app.services.clock.setWallClock('2027-01-11T23:30');
  await app.advanceClock(1000);

  expect(screen.getByLabelText('49 seconds left')).toBeOnTheScreen();
});

it('starts the hold with a VoiceOver double tap', async () => {
  const app = await openEscapeForm();

  await fireHoldEvent('accessibilityTap');
  await app.advanceClock(20_000);
  expect(screen.getByLabelText('40 seconds left')).toBeOnTheScreen();
});

it('cancels the hold with a second VoiceOver double tap', async () => {
  const app = await openEscapeForm();
  await fireHoldEvent('accessibilityTap');
  await app.advanceClock(20_000);

  await fireHoldEvent('accessibilityTap');
  await app.advanceClock(5000);

  expect(screen.getByLabelText('60 seconds left')).toBeOnTheScreen();
});

it('keeps the reason and the escape if iOS does not open the apps', async () => {
  const app = await openEscapeForm();
  app.blockEnforcer.isFailing = true;
  await holdButton(app, 60);
  expect(screen.getByText('iOS didn’t open your apps')).toBeOnTheScreen();

  app.blockEnforcer.isFailing = false;
  await holdButton(app, 60);

  expect(screen.getByText('Open until 11:12 PM')).toBeOnTheScreen();
});

it('counts down only to the end of the window', async () => {
  const app = await openEscapeForm({ now: '2027-01-12T06:54' });

  await holdButton(app, 60);

  expect(screen.getByLabelText('05:00, Until 7:00 AM')).toBeOnTheScreen();
  expect(screen.getByText(/so they stay open\.$/)).toBeOnTheScreen();
});

it('logs no use if the window ends during the hold', async () => {
  const app = await openEscapeForm({ now: '2027-01-12T06:59:30' });

  await holdButton(app, 60);

  expect(screen.getByText('No block is running')).toBeOnTheScreen();
  expect(app.store.getState().escapeUses).toEqual([]);
});
