import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactElement } from 'react';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { MS_PER_SECOND, SECONDS_PER_MINUTE } from '~/domain/time';
import { formatMinutesAndSeconds } from '~/domain/timeFormat';
import type { ProofMethod, WindDownStep } from '~/domain/windDown';
import type { WindDownRun } from '~/domain/windDownRun';
import { useAppContext } from '~/hooks/useAppContext';
import { useHasElapsed } from '~/hooks/useHasElapsed';
import { useKeepAwake } from '~/hooks/useKeepAwake';
import { useNow } from '~/hooks/useNow';

import { CountdownRing } from '../CountdownRing';
import { NightPrompt } from '../NightPrompt';
import { endStepEarly } from './runActions';
import { PROOF_PRESENTATIONS } from '../proof/proofPresentation';
import { formatRunPosition } from '../tonight/tonightPresentation';

/** Ending a step cannot be undone, so a double tap must not end the following one too. */
const DOUBLE_TAP_TIMEOUT_MS = 500;

interface StepTimerProps {
  run: WindDownRun;
  /** The current step of `run`. */
  step: WindDownStep;
  proofMethod: ProofMethod;
}

export function StepTimer({ run, step, proofMethod }: StepTimerProps): ReactElement {
  const context = useAppContext();
  const now = useNow(MS_PER_SECOND);
  const canEndStep = useHasElapsed(DOUBLE_TAP_TIMEOUT_MS) || run.stepIndex === 0;
  useKeepAwake();

  const totalSeconds = step.minutes * SECONDS_PER_MINUTE;
  const remainingSeconds = Math.max(0, totalSeconds - differenceInSeconds(now, run.stepStartedAt));
  const remainingTime = formatMinutesAndSeconds(remainingSeconds).replace(/^0/, '');
  const nextStep = run.steps[run.stepIndex + 1];

  return (
    <NightPrompt
      artwork={
        <CountdownRing
          remainingFraction={remainingSeconds / totalSeconds}
          accessibilityLabel={`${remainingTime} left`}
        >
          <AppText variant="display" isTabular>
            {remainingTime}
          </AppText>
        </CountdownRing>
      }
      overline={formatRunPosition(run)}
      title={step.text}
      message={`Next: ${nextStep?.text ?? PROOF_PRESENTATIONS[proofMethod].instruction}`}
    >
      {run.nightDate !== null && (
        <AppText variant="footnote" color="onSkyMuted" isCentered>
          Finish here before you put your phone away.
        </AppText>
      )}
      <Button
        label="Next step"
        isDisabled={!canEndStep}
        variant="secondaryOnSky"
        onPress={() => endStepEarly(context)}
      />
    </NightPrompt>
  );
}
