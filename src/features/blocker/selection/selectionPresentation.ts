import {
  type AppSelection,
  findWindowIssue,
  getWindowMinutes,
  MAX_SELECTION_COUNT,
  MIN_WINDOW_MINUTES,
  type WindowIssue,
  type WindowSettings,
} from '~/domain/blockConfig';
import { isOvernightWindow } from '~/domain/blockWindow';
import { formatCount } from '~/domain/text';
import { formatDuration } from '~/domain/timeFormat';

export const SETTINGS_LOCKED_ERROR = 'A block has just started. Settings unlock when it ends.';

const WINDOW_ERRORS: Record<WindowIssue, string> = {
  equalTimes: 'Choose different start and end times.',
  tooShort: `A block lasts at least ${MIN_WINDOW_MINUTES} minutes.`,
  noWeekday: 'Choose at least one day.',
};

/** Returns "6 apps and 1 category", without the counts that are 0. */
export function formatSelection({ appCount, categoryCount, websiteCount }: AppSelection): string {
  const parts = [
    appCount > 0 && formatCount(appCount, 'app'),
    categoryCount > 0 && formatCount(categoryCount, 'category', 'categories'),
    websiteCount > 0 && formatCount(websiteCount, 'website'),
  ].filter((part) => part !== false);
  const lastPart = parts.pop() ?? 'No apps chosen';
  return parts.length === 0 ? lastPart : `${parts.join(', ')} and ${lastPart}`;
}

export function getSelectionError({ appCount, websiteCount }: AppSelection): string | null {
  const [count, noun] = appCount >= websiteCount ? [appCount, 'app'] : [websiteCount, 'website'];
  if (count <= MAX_SELECTION_COUNT) return null;
  return `You chose ${formatCount(count, noun)}, and iOS shields up to ${MAX_SELECTION_COUNT}. Pick whole categories instead. Nothing was changed.`;
}

export function getWindowError(settings: WindowSettings): string | null {
  const issue = findWindowIssue(settings);
  return issue === null ? null : WINDOW_ERRORS[issue];
}

/** Returns "Lasts 9 h, into the next day". */
export function formatWindowLength(settings: WindowSettings): string {
  const length = `Lasts ${formatDuration(getWindowMinutes(settings))}`;
  return isOvernightWindow(settings) ? `${length}, into the next day` : length;
}
