import {
  findWindowIssue,
  getWindowMinutes,
  MIN_WINDOW_MINUTES,
  type WindowIssue,
  type WindowSettings,
} from '~/domain/blockConfig';
import { isOvernightWindow } from '~/domain/blockWindow';
import { formatDuration } from '~/domain/timeFormat';

export const SETTINGS_LOCKED_ERROR = 'A block has just started. Settings unlock when it ends.';

const WINDOW_ERRORS: Record<WindowIssue, string> = {
  equalTimes: 'Choose different start and end times.',
  tooShort: `A block lasts at least ${MIN_WINDOW_MINUTES} minutes.`,
  noWeekday: 'Choose at least one day.',
};

export function getWindowError(settings: WindowSettings): string | null {
  const issue = findWindowIssue(settings);
  return issue === null ? null : WINDOW_ERRORS[issue];
}

/** Returns "Lasts 9 h, into the next day". */
export function formatWindowLength(settings: WindowSettings): string {
  const length = `Lasts ${formatDuration(getWindowMinutes(settings))}`;
  return isOvernightWindow(settings) ? `${length}, into the next day` : length;
}
