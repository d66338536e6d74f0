/** A reference to a still image in native memory. The caller of `captureFrame` releases it. */
export interface CameraFrame {
  release(): void;
}

export interface GlassDetection {
  /** The glass or cup label with the highest confidence. */
  label: string;
  /** 0 to 1. */
  confidence: number;
}

export interface GlassDetector {
  /** Rejects if the classifier fails. */
  detect(frame: CameraFrame): Promise<GlassDetection>;
}
