import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '~/components/FieldError';
import { Icon } from '~/components/Icon';
import { IconButton } from '~/components/IconButton';
import { PressableScale } from '~/components/PressableScale';
import { Stepper } from '~/components/Stepper';
import { TextButton } from '~/components/TextButton';
import { TextField } from '~/components/TextField';
import { formatDuration } from '~/domain/timeFormat';
import { MAX_STEP_MINUTES, MIN_STEP_MINUTES } from '~/domain/windDown';
import { spacing } from '~/theme/tokens';

import { PlanRow } from '../PlanRow';
import { parseStepDraft, type StepDraft } from './windDownDraft';

interface StepEditorProps {
  draft: StepDraft;
  index: number;
  stepCount: number;
  /** Empty text is reported only after a submit. */
  hasSubmitted: boolean;
  isExpanded: boolean;
  onToggle: () => void;
  onChange: (draft: StepDraft) => void;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

/** A row that expands to the inputs of one step. */
export function StepEditor({
  draft,
  index,
  stepCount,
  hasSubmitted,
  isExpanded,
  onToggle,
  onChange,
  onMove,
  onRemove,
}: StepEditorProps): ReactElement {
  const { step, textError, minutesError } = parseStepDraft(draft);
  const isEmpty = step.text === '';
  const visibleTextError = hasSubmitted || !isEmpty ? textError : null;
  const collapsedError = isExpanded ? null : (visibleTextError ?? minutesError);
  const title = isEmpty ? 'New step' : step.text;
  const duration = minutesError === null ? formatDuration(step.minutes) : '–';

  return (
    <>
      <PressableScale
        aria-label={`Step ${index + 1}: ${title}, ${duration}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
      >
        <PlanRow
          marker={index + 1}
          title={title}
          value={duration}
          accessory={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={17} color="textMuted" />
          }
        />
      </PressableScale>
      {collapsedError !== null && (
        <View style={styles.details}>
          <FieldError message={collapsedError} />
        </View>
      )}
      {isExpanded && (
        <View style={styles.details}>
          <TextField
            label="What to do"
            placeholder="Read a few pages"
            autoFocus={isEmpty}
            value={draft.text}
            error={visibleTextError}
            onChangeText={(text) => onChange({ ...draft, text })}
          />
          <Stepper
            label="Minutes"
            unit="minutes"
            min={MIN_STEP_MINUTES}
            max={MAX_STEP_MINUTES}
            text={draft.minutesText}
            error={minutesError}
            onChangeText={(minutesText) => onChange({ ...draft, minutesText })}
          />
          <View style={styles.actions}>
            <View style={styles.moveButtons}>
              {index > 0 && (
                <IconButton
                  icon="arrow-up"
                  label="Move step up"
                  onPress={() => onMove(index - 1)}
                />
              )}
              {index < stepCount - 1 && (
                <IconButton
                  icon="arrow-down"
                  label="Move step down"
                  onPress={() => onMove(index + 1)}
                />
              )}
            </View>
            <TextButton
              label="Remove step"
              color="error"
              variant="secondaryStrong"
              onPress={onRemove}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
  moveButtons: { flexDirection: 'row', gap: spacing.xs },
});
