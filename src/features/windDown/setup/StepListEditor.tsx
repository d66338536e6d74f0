import { type ReactElement, useState } from 'react';

import { FieldError } from '~/components/FieldError';
import { ListGroup } from '~/components/ListGroup';
import { PressableScale } from '~/components/PressableScale';
import { MAX_STEP_COUNT } from '~/domain/windDown';
import { useServices } from '~/hooks/useServices';

import { PlanRow } from '../PlanRow';
import { StepEditor } from './StepEditor';
import { createStepDraft, DEFAULT_STEP_DRAFTS, moveStep, type StepDraft } from './windDownDraft';

const LIMIT_ERROR = `A wind-down has up to ${MAX_STEP_COUNT} steps. Remove one to add another.`;

interface StepListEditorProps {
  steps: StepDraft[];
  hasSubmitted: boolean;
  onChange: (steps: StepDraft[]) => void;
}

export function StepListEditor({
  steps,
  hasSubmitted,
  onChange,
}: StepListEditorProps): ReactElement {
  const { haptics } = useServices();
  const [expandedStepId, setExpandedStepId] = useState<number | null>(null);
  // The list to which a step could not be added. Any edit replaces it, which hides the error.
  const [refusedSteps, setRefusedSteps] = useState<StepDraft[] | null>(null);

  function addStep(): void {
    if (steps.length >= MAX_STEP_COUNT) {
      haptics.playFeedback('warning');
      setRefusedSteps(steps);
      return;
    }
    const step = createStepDraft(steps);
    setExpandedStepId(step.id);
    onChange([...steps, step]);
  }

  function removeStep(step: StepDraft): void {
    setExpandedStepId(null);
    onChange(steps.filter((other) => other !== step));
  }

  return (
    <>
      <ListGroup>
        {steps.map((step, index) => (
          <StepEditor
            key={step.id}
            draft={step}
            index={index}
            stepCount={steps.length}
            hasSubmitted={hasSubmitted}
            isExpanded={step.id === expandedStepId}
            onToggle={() => setExpandedStepId(step.id === expandedStepId ? null : step.id)}
            onChange={(changedStep) =>
              onChange(steps.map((other) => (other === step ? changedStep : other)))
            }
            onMove={(toIndex) => onChange(moveStep(steps, step, toIndex))}
            onRemove={() => removeStep(step)}
          />
        ))}
        <PressableScale aria-label="Add a step" onPress={addStep}>
          <PlanRow marker="add" title="Add a step" />
        </PressableScale>
        {steps.length === 0 && (
          <PressableScale
            aria-label="Use the ready routine"
            onPress={() => onChange(DEFAULT_STEP_DRAFTS)}
          >
            <PlanRow
              marker="sparkles"
              title="Use the ready routine"
              value={`${DEFAULT_STEP_DRAFTS.length} steps`}
            />
          </PressableScale>
        )}
      </ListGroup>
      <FieldError message={refusedSteps === steps ? LIMIT_ERROR : null} />
    </>
  );
}
