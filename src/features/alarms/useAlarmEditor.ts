import { useState } from 'react';

import { MAX_ALARM_COUNT } from '~/domain/alarm';
import { useAppContext } from '~/hooks/useAppContext';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';

import { canSaveAlarm, deleteAlarm, saveAlarm } from './alarmActions';
import { type AlarmDraft, createAlarmDraft, parseAlarmDraft } from './alarmDraft';
import { confirmAlarmDeletion } from './confirmAlarmDeletion';

const LIMIT_ERROR = `You can keep up to ${MAX_ALARM_COUNT} alarms. Delete one to add another.`;

interface AlarmEditor extends ReturnType<typeof parseAlarmDraft> {
  draft: AlarmDraft;
  saveError: string | null;
  updateDraft: (changes: Partial<AlarmDraft>) => void;
  submitDraft: () => void;
  requestDeletion: () => Promise<void>;
}

/** Holds the draft of the alarm `alarmId`, or of a new alarm if it is null. */
export function useAlarmEditor(alarmId: string | null): AlarmEditor {
  const context = useAppContext();
  // Read once, so that the closing sheet does not react to its own save.
  const [alarms] = useState(context.store.getState().alarms);
  const alarm = alarms.find(({ id }) => id === alarmId);
  const initialDraft = createAlarmDraft(alarm);
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const saveAndClose = useDiscardConfirmation(
    JSON.stringify(draft) !== JSON.stringify(initialDraft),
  );

  const parsedDraft = parseAlarmDraft(draft);
  const isWithinLimit = canSaveAlarm(alarms, alarmId);
  const isValid = parsedDraft.repTargetError === null && parsedDraft.labelError === null;
  const invalidField = parsedDraft.repTargetError === null ? 'label' : 'reps';
  const fieldError = hasSubmitted && !isValid ? `Not saved yet. Check the ${invalidField}.` : null;

  function submitDraft(): void {
    const canSave = isValid && isWithinLimit;
    setHasSubmitted(true);
    context.services.haptics.playFeedback(canSave ? 'success' : 'warning');
    if (canSave) saveAndClose(() => saveAlarm(context, alarmId, parsedDraft.settings));
  }

  async function requestDeletion(): Promise<void> {
    if (alarm !== undefined && (await confirmAlarmDeletion(context, alarm))) {
      saveAndClose(() => deleteAlarm(context, alarm.id));
    }
  }

  return {
    ...parsedDraft,
    draft,
    saveError: isWithinLimit ? fieldError : LIMIT_ERROR,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    submitDraft,
    requestDeletion,
  };
}
