import type { CameraHandle } from '~/services/deviceViews';
import type { CameraFrame, GlassDetector } from '~/services/glassDetector';

const MIN_GLASS_CONFIDENCE = 0.6;

/** Returns true if a glass is in view. A failed capture or classification counts as no glass. */
export async function verifyWaterPhoto(
  camera: CameraHandle,
  glassDetector: GlassDetector,
): Promise<boolean> {
  let frame: CameraFrame | undefined;
  try {
    frame = await camera.captureFrame();
    const { confidence } = await glassDetector.detect(frame);
    return confidence >= MIN_GLASS_CONFIDENCE;
  } catch {
    return false;
  } finally {
    frame?.release();
  }
}
