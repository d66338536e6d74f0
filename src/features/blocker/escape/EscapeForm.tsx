import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Banner } from '~/components/Banner';
import { Button } from '~/components/Button';
import { ClosableScreen } from '~/components/ClosableScreen';
import { TextField } from '~/components/TextField';
import {
  ESCAPE_HOLD_SECONDS,
  ESCAPE_MINUTES,
  findReasonIssue,
  MIN_REASON_LENGTH,
} from '~/domain/escapeUse';
import { useAppContext } from '~/hooks/useAppContext';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';
import { useKeepAwake } from '~/hooks/useKeepAwake';
import { spacing } from '~/theme/tokens';

import { getReasonError } from './escapePresentation';
import { HoldButton } from './HoldButton';
import { type EscapeResult, openEscapeHatch } from './openEscapeHatch';
import { useHoldTimer } from './useHoldTimer';

export function EscapeForm({ onClose }: { onClose: () => void }): ReactElement {
  const context = useAppContext();
  const { haptics } = context.services;
  const [reason, setReason] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [result, setResult] = useState<EscapeResult | 'pending' | null>(null);
  const holdTimer = useHoldTimer(ESCAPE_HOLD_SECONDS, submitEscape);
  const isReasonValid = findReasonIssue(reason) === null;
  const isPending = result === 'pending';
  const heldSeconds = isPending ? ESCAPE_HOLD_SECONDS : holdTimer.heldSeconds;
  useKeepAwake();
  useDiscardConfirmation(reason.trim() !== '');

  async function submitEscape(): Promise<void> {
    setResult('pending');
    const escapeResult = await openEscapeHatch(context, reason);
    haptics.playFeedback(escapeResult === 'opened' ? 'success' : 'warning');
    setResult(escapeResult);
  }

  function startHoldIfValid(): void {
    if (isPending) return;
    setHasSubmitted(true);
    haptics.playFeedback(isReasonValid ? 'impact' : 'warning');
    if (!isReasonValid) return;
    Keyboard.dismiss();
    setResult(null);
    holdTimer.startHold();
  }

  return (
    <ClosableScreen
      title="Escape hatch"
      subtitle={`${ESCAPE_MINUTES} minutes of your apps, once per block`}
      // A scroll gesture would cancel the press.
      isScrollEnabled={heldSeconds === null}
      onClose={onClose}
      footer={<Button label="Stay blocked" variant="secondary" onPress={onClose} />}
    >
      <View style={styles.reason}>
        <TextField
          label="Reason"
          placeholder={`What can’t wait? At least ${MIN_REASON_LENGTH} characters.`}
          multiline
          readOnly={heldSeconds !== null}
          value={reason}
          error={getReasonError(reason, hasSubmitted)}
          onChangeText={setReason}
        />
      </View>
      <HoldButton
        heldSeconds={heldSeconds}
        isReady={isReasonValid}
        startHold={startHoldIfValid}
        resetHold={holdTimer.resetHold}
      />
      {result === 'failed' ? (
        <Banner
          tone="error"
          title="iOS didn’t open your apps"
          message="Your escape hasn’t been used. Hold again to retry."
        />
      ) : (
        <AppText variant="secondary" color="textMuted" isCentered>
          {isPending
            ? 'Opening your apps…'
            : 'Letting go starts the count again.\nYour reason is kept in History.'}
        </AppText>
      )}
    </ClosableScreen>
  );
}

const styles = StyleSheet.create({
  reason: { marginTop: spacing.xs },
});
