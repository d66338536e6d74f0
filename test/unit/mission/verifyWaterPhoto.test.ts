import { verifyWaterPhoto } from '~/features/mission/verifyWaterPhoto';
import { fakeCameraHandle } from '~test/fakes/fakeCameraHandle';
import { createFakeGlassDetector } from '~test/fakes/fakeGlassDetector';

it.each([
  [0.59, false],
  [0.6, true],
])('with confidence %d returns %s', async (confidence, expected) => {
  const detector = createFakeGlassDetector();
  detector.result = { label: 'cup', confidence };

  expect(await verifyWaterPhoto(fakeCameraHandle, detector)).toBe(expected);
});

it('returns false if the capture fails', async () => {
  const camera = { captureFrame: () => Promise.reject(new Error('Capture failed')) };
  const detector = createFakeGlassDetector();
  detector.result = { label: 'cup', confidence: 1 };

  expect(await verifyWaterPhoto(camera, detector)).toBe(false);
});

it('releases the frame if the classifier fails', async () => {
  const frame = { release: jest.fn() };
  const detector = createFakeGlassDetector();
  detector.result = new Error('Model failed to load');

  await verifyWaterPhoto({ captureFrame: async () => frame }, detector);

  expect(frame.release).toHaveBeenCalledTimes(1);
});
