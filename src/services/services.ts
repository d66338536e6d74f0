import type { Accelerometer } from './accelerometer';
import type { AlarmScheduler } from './alarmScheduler';
import type { AppLifecycle } from './appLifecycle';
import type { Battery } from './battery';
import type { BlockEnforcer } from './blockEnforcer';
import type { Clock } from './clock';
import type { ConfirmDialog } from './confirmDialog';
import type { GlassDetector } from './glassDetector';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStorage } from './keyValueStorage';
import type { Locale } from './locale';
import type { Permissions } from './permissions';
import type { PoseStream } from './poseStream';
import type { Reminders } from './reminders';
import type { SoundPlayer } from './soundPlayer';

/** Everything that the app needs from the device, apart from DeviceViews. */
export interface Services {
  accelerometer: Accelerometer;
  alarmScheduler: AlarmScheduler;
  appLifecycle: AppLifecycle;
  battery: Battery;
  blockEnforcer: BlockEnforcer;
  clock: Clock;
  confirmDialog: ConfirmDialog;
  glassDetector: GlassDetector;
  haptics: Haptics;
  keepAwake: KeepAwake;
  locale: Locale;
  permissions: Permissions;
  poseStream: PoseStream;
  reminders: Reminders;
  soundPlayer: SoundPlayer;
  storage: KeyValueStorage;
  appVersion: string;
  /** Returns a lowercase UUID. */
  createId(): string;
}
