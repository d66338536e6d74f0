import type { ReactElement } from 'react';

import { ListGroup } from '~/components/ListGroup';
import { SectionLabel } from '~/components/SectionLabel';
import { formatDuration } from '~/domain/timeFormat';
import type { WindDown } from '~/domain/windDown';
import { useAppStore } from '~/hooks/useAppStore';

import { PlanRow } from '../PlanRow';
import { formatStepsSummary } from './tonightPresentation';
import { PROOF_PRESENTATIONS } from '../proof/proofPresentation';

interface PlanListProps {
  windDown: WindDown;
  isCompleted: boolean;
}

/** The steps of the run in progress, or else of `windDown`, followed by the proof. */
export function PlanList({ windDown, isCompleted }: PlanListProps): ReactElement {
  const run = useAppStore((state) => state.windDownRun);
  const { steps } = run ?? windDown;
  const endedStepCount = isCompleted ? steps.length : (run?.stepIndex ?? 0);
  const proof = PROOF_PRESENTATIONS[windDown.proofMethod];
  return (
    <>
      <SectionLabel>{formatStepsSummary(steps)}</SectionLabel>
      <ListGroup>
        {steps.map((step, index) => (
          <PlanRow
            key={index}
            marker={index < endedStepCount ? 'checkmark' : index + 1}
            title={step.text}
            value={index < endedStepCount ? 'Done' : formatDuration(step.minutes)}
          />
        ))}
        <PlanRow
          marker={isCompleted ? 'checkmark' : proof.icon}
          title={isCompleted ? 'Put your phone away' : proof.instruction}
          value={isCompleted ? 'Done' : undefined}
        />
      </ListGroup>
    </>
  );
}
