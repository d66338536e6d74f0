import type { ReactElement } from 'react';

import { Button } from '~/components/Button';
import { FormSheet } from '~/components/FormSheet';
import { ListGroup } from '~/components/ListGroup';
import { SectionLabel } from '~/components/SectionLabel';
import { Stepper } from '~/components/Stepper';
import { TextButton } from '~/components/TextButton';
import { TextField } from '~/components/TextField';
import { TimePickerCard } from '~/components/TimePickerCard';
import { WeekdayPicker } from '~/components/WeekdayPicker';
import { getNextFireTime, isOneTimeAlarm } from '~/domain/alarmSchedule';
import { MAX_REP_TARGET, MIN_REP_TARGET } from '~/domain/mission';
import { formatTimeUntil } from '~/domain/timeFormat';
import { SoundPicker } from '~/features/alarms/SoundPicker';
import { useAlarmEditor } from '~/features/alarms/useAlarmEditor';
import { MissionPicker } from '~/features/mission/MissionPicker';
import { useAppStore } from '~/hooks/useAppStore';
import { useNow } from '~/hooks/useNow';
import type { RootScreenProps } from '~/navigation/routeTypes';

export function AlarmEditorScreen({
  navigation,
  route,
}: RootScreenProps<'AlarmEditor'>): ReactElement {
  const { alarmId } = route.params;
  const editor = useAlarmEditor(alarmId);
  const { draft, settings, updateDraft } = editor;
  const { firstWeekday } = useAppStore((state) => state.localeSettings);
  const now = useNow();
  const timeUntilRing = formatTimeUntil(getNextFireTime(draft, now), now);

  return (
    <FormSheet
      title={alarmId === null ? 'New alarm' : 'Edit alarm'}
      saveError={editor.saveError}
      onCancel={navigation.goBack}
      onSave={editor.submitDraft}
    >
      <TimePickerCard
        label="Alarm time"
        time={draft.time}
        caption={`${isOneTimeAlarm(draft) ? 'Rings once,' : 'Rings'} in ${timeUntilRing}`}
        onChange={(time) => updateDraft({ time })}
      />
      <WeekdayPicker
        weekdays={draft.weekdays}
        firstWeekday={firstWeekday}
        onChange={(weekdays) => updateDraft({ weekdays })}
      />
      <SectionLabel>Mission</SectionLabel>
      <MissionPicker
        missionType={draft.missionType}
        onChange={(missionType) => updateDraft({ missionType })}
      />
      {draft.missionType !== 'waterPhoto' && (
        <Stepper
          label="Rep target"
          unit="reps"
          min={MIN_REP_TARGET}
          max={MAX_REP_TARGET}
          text={draft.repTargetText}
          error={editor.repTargetError}
          onChangeText={(repTargetText) => updateDraft({ repTargetText })}
        />
      )}
      <ListGroup>
        <SoundPicker sound={draft.sound} onChange={(sound) => updateDraft({ sound })} />
        <TextField
          layout="row"
          label="Label"
          placeholder="Optional"
          value={draft.label}
          error={editor.labelError}
          onChangeText={(label) => updateDraft({ label })}
        />
      </ListGroup>
      <Button
        label="Try this mission"
        variant="secondary"
        isDisabled={editor.repTargetError !== null}
        onPress={() =>
          navigation.navigate('Practice', {
            missionType: settings.missionType,
            repTarget: settings.repTarget,
          })
        }
      />
      {alarmId !== null && (
        <TextButton label="Delete alarm" color="error" onPress={editor.requestDeletion} />
      )}
    </FormSheet>
  );
}
