import { useState } from 'react';

import {
  MAX_MINUTES_PER_CHECK_IN,
  MIN_MINUTES_PER_CHECK_IN,
  minutesPerCheckInSchema,
} from '~/domain/blockConfig';
import { parseWholeNumber } from '~/domain/text';
import { useAppContext } from '~/hooks/useAppContext';
import { useAppStore } from '~/hooks/useAppStore';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';

import { saveBlockConfig } from '../blockerActions';

const RANGE_ERROR = `Choose ${MIN_MINUTES_PER_CHECK_IN} to ${MAX_MINUTES_PER_CHECK_IN} minutes.`;

interface CheckInMinutesEditor {
  text: string;
  error: string | null;
  setText: (text: string) => void;
  submitMinutes: () => void;
}

/** Holds the draft of `minutesPerCheckIn`. */
export function useCheckInMinutesEditor(): CheckInMinutesEditor {
  const context = useAppContext();
  const savedMinutes = useAppStore((state) => state.blockConfig.minutesPerCheckIn);
  const [text, setText] = useState(String(savedMinutes));
  const minutes = minutesPerCheckInSchema.safeParse(parseWholeNumber(text));
  const saveAndClose = useDiscardConfirmation(minutes.data !== savedMinutes);

  function submitMinutes(): void {
    context.services.haptics.playFeedback(minutes.success ? 'success' : 'warning');
    if (minutes.success) {
      saveAndClose(() => saveBlockConfig(context, { minutesPerCheckIn: minutes.data }));
    }
  }

  return { text, error: minutes.success ? null : RANGE_ERROR, setText, submitMinutes };
}
