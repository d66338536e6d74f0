import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { EscapeUse } from '~/domain/escapeUse';
import { formatCount } from '~/domain/text';
import type { LocalDate } from '~/domain/time';
import { formatRecordedTime } from '~/domain/timeFormat';
import type { WakeEvent } from '~/domain/wakeEvent';
import { formatAlarmLabel } from '~/features/alarms/alarmPresentation';
import { formatMission } from '~/features/mission/missionPresentation';
import { formatCompletion } from '~/features/wake/wakePresentation';

import type { OutcomePresentation } from './dayPresentation';

export function presentDayHeader(date: LocalDate): { title: string; subtitle: string } {
  const dayStart = parseISO(date);
  return { title: format(dayStart, 'EEEE'), subtitle: format(dayStart, 'd MMMM yyyy') };
}

function formatSkippedMission(event: WakeEvent): string {
  const progress = event.repsDone > 0 ? ` after ${formatCount(event.repsDone, 'rep')}` : '';
  return `${formatMission(event)}, skipped${progress}`;
}

export function presentWakeEvent(
  event: WakeEvent,
  is24HourClock: boolean,
): OutcomePresentation & { title: string } {
  const title = `${formatRecordedTime(event.scheduledAt, is24HourClock)} · ${formatAlarmLabel(event.label)}`;
  return event.outcome === 'completed'
    ? { title, status: 'completed', label: formatCompletion(event, is24HourClock) }
    : { title, status: 'failed', label: formatSkippedMission(event) };
}

export function formatEscapeTitle({ at }: EscapeUse, is24HourClock: boolean): string {
  return `${formatRecordedTime(at, is24HourClock)} · Escape hatch`;
}
