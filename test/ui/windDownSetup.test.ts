import { screen } from '@testing-library/react-native';

import { pickTime, pressControl, typeText } from './renderApp';
import { renderWindDown, scanCode } from './renderWindDown';

const DEFAULT_STEPS = [
  { text: 'Dim the lights', minutes: 2 },
  { text: 'Write tomorrow’s list', minutes: 5 },
  { text: 'Lay out your clothes', minutes: 3 },
];

async function openSetup(overrides = {}, options = {}) {
  const app = await renderWindDown(overrides, options);
  await pressControl('Edit wind-down');
  return app;
}

async function openCodeRegistration(options = {}) {
  const app = await openSetup({}, options);
  await pressControl('Code', 'radio');
  await pressControl(/^Register a code/);
  return app;
}

describe('saving', () => {
  it('saves the default steps at the picked time', async () => {
    const { store } = await renderWindDown({}, { data: { windDown: null } });
    await pressControl('Set up wind-down');
    await pickTime('23:15');

    await pressControl('Save');

    expect(screen.getByLabelText('Tonight at 11:15 PM. In 1 h 15 min')).toBeOnTheScreen();
    expect(store.getState().windDown.steps).toEqual(DEFAULT_STEPS);
  });

  it('offers the default steps when there are no steps', async () => {
    const { store } = await openSetup({ steps: [] });
    await pressControl('Use the ready routine');

    await pressControl('Save');

    expect(store.getState().windDown.steps).toEqual(DEFAULT_STEPS);
  });

  it('adds a step with normalized text and localized digits', async () => {
    const { store } = await openSetup({ steps: [] });
    await pressControl('Add a step');
    await typeText('What to do', '  شاي   🍵 ');
    await typeText('Minutes', '١٢');

    await pressControl('Save');

    expect(store.getState().windDown.steps).toEqual([{ text: 'شاي 🍵', minutes: 12 }]);
  });

  it.each([
    ['What to do', '🧘‍♀️'.repeat(60), { text: '🧘‍♀️'.repeat(60) }],
    ['Minutes', '60', { minutes: 60 }],
  ])('accepts "%s" at its limit', async (label, text, expectedStep) => {
    const { store } = await openSetup();
    await pressControl(/^Step 1/);

    await typeText(label, text);
    await pressControl('Save');

    expect(store.getState().windDown.steps[0]).toMatchObject(expectedStep);
  });

  it.each([
    ['Move step up', /^Step 2/, ['Read', 'Stretch']],
    ['Move step down', /^Step 1/, ['Read', 'Stretch']],
    ['Remove step', /^Step 1/, ['Read']],
  ])('applies "%s"', async (action, stepLabel, expected) => {
    const { store } = await openSetup();
    await pressControl(stepLabel);
    await pressControl(action);

    await pressControl('Save');

    expect(store.getState().windDown.steps.map((step) => step.text)).toEqual(expected);
  });

  it('disables the wind-down', async () => {
    await openSetup();
    await pressControl('Wind down every night', 'switch');

    await pressControl('Save');

    expect(screen.getByText('Wind-down is off')).toBeOnTheScreen();
  });

  it('requests confirmation before it discards changes', async () => {
    const { services } = await openSetup();
    await pressControl('Face down', 'radio');

    await pressControl('Cancel');

    expect(services.confirmDialog.openRequest.title).toBe('Discard your changes?');
  });
});

describe('validation', () => {
  it.each([
    ['What to do', '   ', 'Say what to do in this step, or remove it.'],
    ['What to do', 'z'.repeat(61), 'Use 60 characters or fewer. This step has 61.'],
    ['Minutes', '0', 'Choose 1 to 60 minutes.'],
    ['Minutes', '61', 'Choose 1 to 60 minutes.'],
    ['Minutes', '2.5', 'Choose 1 to 60 minutes.'],
  ])('refuses "%s" set to %j, and keeps the draft', async (label, text, expectedError) => {
    const { store } = await openSetup();
    await pressControl(/^Step 2/);
    await typeText(label, text);

    await pressControl('Save');

    expect(screen.getByText('Not saved yet. Check step 2.')).toBeOnTheScreen();
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
    expect(store.getState().windDown.steps[1]).toEqual({ text: 'Read', minutes: 5 });
  });

  it('refuses a sixth step', async () => {
    await openSetup({ steps: Array(5).fill({ text: 'Read', minutes: 1 }) });

    await pressControl('Add a step');

    expect(
      screen.getByText('A wind-down has up to 5 steps. Remove one to add another.'),
    ).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Step \d/)).toHaveLength(5);
  });

  it('refuses the code method with no code, and keeps the draft', async () => {
    const { store } = await openSetup();
    await pressControl('Code', 'radio');

    await pressControl('Save');

    expect(screen.getByText('Register a code, or choose another proof.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Code' })).toBeChecked();
    expect(store.getState().windDown.proofMethod).toBe('charger');
  });
});

describe('code registration', () => {
  it('registers a code after three equal reads', async () => {
    const { store } = await openCodeRegistration();

    for (const payload of ['tel:1', 'misread', 'tel:1', 'tel:1']) await scanCode(payload);

    await pressControl('Save');
    expect(store.getState().windDown).toMatchObject({ proofMethod: 'code', codePayload: 'tel:1' });
  });

  it('does not show the payload of a registered code', async () => {
    await openCodeRegistration();

    for (const payload of ['tel:1', 'tel:1', 'tel:1']) await scanCode(payload);

    expect(screen.getByText('Code registered')).toBeOnTheScreen();
    expect(screen.queryByText(/tel:1/)).toBeNull();
  });

  it('lists the supported codes after 8 seconds without a read', async () => {
    const { advanceClock } = await openCodeRegistration();

    await advanceClock(8000);

    expect(screen.getByText(/^QR codes work, and so do barcodes/)).toBeOnTheScreen();
  });

  it('prompts for the camera if it was never requested', async () => {
    const { services } = await openCodeRegistration({ permissions: { camera: 'undetermined' } });

    expect(services.permissions.promptedKinds).toEqual(['camera']);
    expect(screen.getByTestId('CodeScanner')).toBeOnTheScreen();
  });

  it('returns to the draft from a denied camera', async () => {
    await openCodeRegistration({ permissions: { camera: 'denied' } });
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

    await pressControl('Close');

    expect(screen.getByRole('radio', { name: 'Code' })).toBeChecked();
  });
});
