import { type Alarm, MAX_LABEL_LENGTH } from '~/domain/alarm';
import {
  DEFAULT_REP_TARGET,
  MAX_REP_TARGET,
  MIN_REP_TARGET,
  repTargetSchema,
} from '~/domain/mission';
import { getMaxLengthError, normalizeText, parseWholeNumber } from '~/domain/text';

import type { AlarmSettings } from './alarmActions';

/** The editor's inputs as typed. */
export type AlarmDraft = Omit<AlarmSettings, 'repTarget'> & { repTargetText: string };

interface ParsedAlarmDraft {
  /** Holds DEFAULT_REP_TARGET if `repTargetText` is invalid. */
  settings: AlarmSettings;
  repTargetError: string | null;
  labelError: string | null;
}

const DEFAULT_SETTINGS: AlarmSettings = {
  time: '07:00',
  weekdays: [1, 2, 3, 4, 5],
  missionType: 'squat',
  repTarget: DEFAULT_REP_TARGET,
  sound: 'sunrise',
  label: '',
};

export function createAlarmDraft(alarm: Alarm | undefined): AlarmDraft {
  const { time, weekdays, missionType, repTarget, sound, label } = alarm ?? DEFAULT_SETTINGS;
  return { time, weekdays, missionType, repTargetText: String(repTarget), sound, label };
}

export function parseAlarmDraft({ repTargetText, ...draft }: AlarmDraft): ParsedAlarmDraft {
  const repTarget = repTargetSchema.safeParse(parseWholeNumber(repTargetText)).data;
  // The water photo hides the rep input, so its text must not block a save.
  const isRepTargetValid = repTarget !== undefined || draft.missionType === 'waterPhoto';
  return {
    settings: {
      ...draft,
      repTarget: repTarget ?? DEFAULT_REP_TARGET,
      label: normalizeText(draft.label),
    },
    repTargetError: isRepTargetValid ? null : `Choose ${MIN_REP_TARGET} to ${MAX_REP_TARGET} reps.`,
    labelError: getMaxLengthError(draft.label, MAX_LABEL_LENGTH, 'label'),
  };
}
