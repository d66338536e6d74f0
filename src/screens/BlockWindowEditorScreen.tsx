import { type ReactElement, useState } from 'react';

import { AppText } from '~/components/AppText';
import { FieldError } from '~/components/FieldError';
import { FormSheet } from '~/components/FormSheet';
import { SectionLabel } from '~/components/SectionLabel';
import { SegmentedControl } from '~/components/SegmentedControl';
import { TimePickerCard } from '~/components/TimePickerCard';
import { WeekdayPicker } from '~/components/WeekdayPicker';
import { ESCAPE_MINUTES } from '~/domain/escapeUse';
import { formatClockTime } from '~/domain/timeFormat';
import { useWindowEditor } from '~/features/blocker/hardBlock/useWindowEditor';
import { formatWindowLength } from '~/features/blocker/hardBlock/windowPresentation';
import { useAppStore } from '~/hooks/useAppStore';
import type { RootScreenProps } from '~/navigation/routeTypes';

type TimeField = 'windowStart' | 'windowEnd';

export function BlockWindowEditorScreen({
  navigation,
}: RootScreenProps<'BlockWindowEditor'>): ReactElement {
  const { draft, draftError, saveError, updateDraft, submitDraft } = useWindowEditor();
  const { is24HourClock, firstWeekday } = useAppStore((state) => state.localeSettings);
  const [timeField, setTimeField] = useState<TimeField>('windowStart');

  return (
    <FormSheet
      title="Block hours"
      saveError={saveError}
      onCancel={navigation.goBack}
      onSave={submitDraft}
    >
      <SegmentedControl<TimeField>
        label="Time to change"
        options={[
          {
            value: 'windowStart',
            label: `From ${formatClockTime(draft.windowStart, is24HourClock)}`,
          },
          { value: 'windowEnd', label: `To ${formatClockTime(draft.windowEnd, is24HourClock)}` },
        ]}
        value={timeField}
        onChange={setTimeField}
      />
      <TimePickerCard
        key={timeField}
        label={timeField === 'windowStart' ? 'Start time' : 'End time'}
        time={draft[timeField]}
        caption={formatWindowLength(draft)}
        onChange={(time) => updateDraft({ [timeField]: time })}
      />
      <SectionLabel>Starts on</SectionLabel>
      <WeekdayPicker
        weekdays={draft.weekdays}
        firstWeekday={firstWeekday}
        onChange={(weekdays) => updateDraft({ weekdays })}
      />
      <FieldError message={draftError} />
      <AppText variant="footnote" color="textMuted">
        {`While a block runs, its hours, its apps and the mode are locked. The escape hatch opens your apps once per block, for ${ESCAPE_MINUTES} minutes.`}
      </AppText>
    </FormSheet>
  );
}
