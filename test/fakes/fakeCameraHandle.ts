import type { CameraHandle } from '~/services/deviceViews';

/** Its frames hold no image; FakeGlassDetector decides what they show. */
export const fakeCameraHandle: CameraHandle = {
  captureFrame: async () => ({ release: () => undefined }),
};
