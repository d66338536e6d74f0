import { screen } from '@testing-library/react-native';

import { buildAlarm } from '~test/builders/alarmBuilders';
import { createFakeServices } from '~test/fakes/fakeServices';

import { fakeViews } from './fakeViews';
import { openTab, pressControl, renderApp, renderAppOn } from './renderApp';
import { renderRingingAlarm } from './renderRingingAlarm';

describe('a rendering error', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => console.error.mockRestore());

  async function renderWithThrowingCamera() {
    const CameraPreview = jest.fn(() => {
      throw new Error('CameraPreview failed to render');
    });
    return {
      CameraPreview,
      ...(await renderRingingAlarm({}, {}, { ...fakeViews, CameraPreview })),
    };
  }

  it('does not silence a ringing alarm', async () => {
    const { services } = await renderWithThrowingCamera();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(services.soundPlayer.activeLoops).toHaveLength(1);
  });

  it('is recovered from with Try again', async () => {
    const { CameraPreview } = await renderWithThrowingCamera();
    CameraPreview.mockImplementation(() => null);

    await pressControl('Try again');

    expect(screen.getByText('0 / 15')).toBeOnTheScreen();
  });
});

it.each(['Home', 'Alarms', 'Blocker', 'Wind-down'])('shows a failed write on %s', async (tab) => {
  const { services } = await renderApp();
  services.storage.isWritable = false;
  await pressControl('Add alarm');

  await pressControl('Save');
  await openTab(tab);

  expect(screen.getByText('Changes not saved')).toBeOnTheScreen();
});

it('reports a corrupt record on Home', async () => {
  await renderApp({ data: { alarms: [buildAlarm({ time: '25:00' })] } });

  expect(screen.getByText('1 saved item couldn’t be read')).toBeOnTheScreen();
});

it('opens the stored alarms when unreadable storage is retried', async () => {
  const services = createFakeServices({
    data: { hasCompletedOnboarding: true, alarms: [buildAlarm()] },
  });
  services.storage.isReadable = false;
  await renderAppOn(services);
  services.storage.isReadable = true;

  await pressControl('Try again');

  expect(screen.getByLabelText(/^Next alarm: Today at 7:00 AM/)).toBeOnTheScreen();
});
