import type { ReactElement } from 'react';

import type { MissionAttempt } from '~/domain/mission';
import { formatLocalTime } from '~/domain/timeFormat';
import { MissionView } from '~/features/mission/MissionView';
import { useReduceAlarmVolume } from '~/features/wake/AlarmSoundProvider';
import { completeWakeMission } from '~/features/wake/completeWakeMission';
import { getMissionAttempt, saveMissionProgress } from '~/features/wake/missionProgress';
import { useAppContext } from '~/hooks/useAppContext';
import { useAppStore } from '~/hooks/useAppStore';
import { useNow } from '~/hooks/useNow';
import { selectActiveWakeEvent } from '~/state/selectors';

export function WakeMissionScreen(): ReactElement | null {
  const context = useAppContext();
  const event = useAppStore(selectActiveWakeEvent);
  const { is24HourClock } = useAppStore((state) => state.localeSettings);
  const reduceAlarmVolume = useReduceAlarmVolume();
  const time = formatLocalTime(useNow(), is24HourClock);
  if (event === null) return null;

  function handleProgress(attempt: MissionAttempt): void {
    reduceAlarmVolume();
    saveMissionProgress(context, attempt);
  }

  return (
    <MissionView
      key={event.id}
      title={event.label === '' ? time : `${time} · ${event.label}`}
      initialAttempt={getMissionAttempt(event, context.store.getState().missionProgress)}
      repTarget={event.repTarget}
      onProgress={handleProgress}
      onSwitch={(attempt) => saveMissionProgress(context, attempt)}
      onComplete={(attempt) => completeWakeMission(context, attempt)}
    />
  );
}
