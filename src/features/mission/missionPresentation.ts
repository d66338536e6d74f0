import type { Exercise, Mission, MissionAttempt, MissionType } from '~/domain/mission';
import type { MissionHint } from '~/domain/missionHint';

import { HOLD_SECONDS } from './exerciseSession';

export const MISSION_NAMES: Record<MissionType, string> = {
  squat: 'Squats',
  jumpingJack: 'Jumping jacks',
  pushUp: 'Push-ups',
  waterPhoto: 'Glass of water',
};

const STANDING_HINTS = {
  personAbsent: 'Step into view',
  bodyNotVisible: 'Step back so I can see your feet',
  wrongPosture: 'Stand up tall',
  tooShallow: 'Go lower',
  tooGentle: 'Drop faster, or prop the phone up',
  continue: 'Keep going',
  lastRep: 'Nearly there',
  hold: 'Stay in view',
};

const HINT_TEXT: Record<Exercise, Record<MissionHint, string>> = {
  squat: {
    ...STANDING_HINTS,
    start: 'Start squatting',
    startHandheld: 'Squat, or prop the phone up',
  },
  jumpingJack: {
    ...STANDING_HINTS,
    start: 'Start jumping',
    startHandheld: 'Jump, or prop the phone up',
    tooShallow: 'Arms higher, feet wider',
  },
  pushUp: {
    ...STANDING_HINTS,
    start: 'Start your push-ups',
    startHandheld: 'Prop the phone up on the floor',
    tooGentle: 'Prop the phone up on the floor',
    bodyNotVisible: 'Move back so I can see your arms',
    wrongPosture: 'Get into a plank',
  },
};

export function getHintText(exercise: Exercise, hint: MissionHint): string {
  return HINT_TEXT[exercise][hint];
}

/** Returns "15 squats" or "Glass of water". */
export function formatMission({ missionType, repTarget }: Mission): string {
  const name = MISSION_NAMES[missionType];
  return missionType === 'waterPhoto' ? name : `${repTarget} ${name.toLowerCase()}`;
}

/** Like formatMission. An exercise completed with 0 reps was in hold mode. */
export function formatCompletedAttempt({ missionType, repsDone }: MissionAttempt): string {
  const isHoldMode = missionType !== 'waterPhoto' && repsDone === 0;
  return isHoldMode
    ? `${HOLD_SECONDS} seconds in view`
    : formatMission({ missionType, repTarget: repsDone });
}
