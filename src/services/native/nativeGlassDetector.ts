import type { GlassDetection, GlassDetector } from '~/services/glassDetector';

import type { VisionModule, VisionRect } from '../../../modules/daymark-vision';

/** Identifiers in the taxonomy of VNClassifyImageRequest. */
const GLASS_LABELS = ['drinking_glass', 'cup', 'mug'] as const;

/** The full frame, and a central crop in which a small glass fills more of the image. */
const IMAGE_REGIONS: readonly VisionRect[] = [
  { x: 0, y: 0, width: 1, height: 1 },
  { x: 0.15, y: 0.25, width: 0.7, height: 0.5 },
];

export function createNativeGlassDetector(vision: VisionModule): GlassDetector {
  return {
    async detect(frame) {
      let bestDetection: GlassDetection = { label: GLASS_LABELS[0], confidence: 0 };
      for (const region of IMAGE_REGIONS) {
        const confidences = await vision.classifyImage(frame, GLASS_LABELS, region);
        for (const [label, confidence] of Object.entries(confidences)) {
          if (confidence > bestDetection.confidence) bestDetection = { label, confidence };
        }
      }
      return bestDetection;
    },
  };
}
