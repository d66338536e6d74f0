import type { ComponentType } from 'react';

import type { AppSelection } from '~/domain/blockConfig';
import type { TimeOfDay } from '~/domain/time';

import type { CameraFrame } from './glassDetector';

export interface CameraHandle {
  /** Captures a still in memory. Call it once at a time. */
  captureFrame(): Promise<CameraFrame>;
}

/** Fills its parent, cropping the image to cover it. The front camera's preview is mirrored. */
export interface CameraPreviewProps {
  facing: 'front' | 'back';
  isTorchOn: boolean;
  /** Feeds PoseStream. */
  isPoseTrackingEnabled: boolean;
  onReady: (camera: CameraHandle) => void;
  /** The camera or pose tracking failed to start. */
  onError: () => void;
}

/** Fills its parent with the back camera. Never mount it together with CameraPreview. */
export interface CodeScannerProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (payload: string) => void;
  onError: () => void;
}

/** An inline wheel. */
export interface TimePickerProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
}

/** Presents the system sheet while mounted. */
export interface ActivityPickerProps {
  selectionToken: string | null;
  /** Called once, when the sheet closes. `selection` is null if the user changed nothing. */
  onClose: (selection: AppSelection | null) => void;
}

/** Views that only a phone can draw. */
export interface DeviceViews {
  CameraPreview: ComponentType<CameraPreviewProps>;
  CodeScanner: ComponentType<CodeScannerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  ActivityPicker: ComponentType<ActivityPickerProps>;
}
