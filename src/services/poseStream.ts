import type { PoseFrame } from '~/domain/pose';

import type { Unsubscribe } from './subscription';

export interface PoseStream {
  /**
   * Emits about 15 frames a second, empty ones included, while a CameraPreview with
   * `isPoseTrackingEnabled` is mounted and ready.
   */
  subscribe(listener: (frame: PoseFrame) => void): Unsubscribe;
}
