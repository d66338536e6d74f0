import type { GlassDetection, GlassDetector } from '~/services/glassDetector';

export interface FakeGlassDetector extends GlassDetector {
  /** The result of each `detect` call; an Error makes it reject. */
  result: GlassDetection | Error;
}

export function createFakeGlassDetector(): FakeGlassDetector {
  const detector: FakeGlassDetector = {
    result: { label: 'drinking_glass', confidence: 0 },
    async detect() {
      if (detector.result instanceof Error) throw detector.result;
      return detector.result;
    },
  };
  return detector;
}
