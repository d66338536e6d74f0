import { getMaxLengthError, normalizeText, parseWholeNumber } from '~/domain/text';
import {
  MAX_STEP_MINUTES,
  MAX_STEP_TEXT_LENGTH,
  MIN_STEP_MINUTES,
  type WindDownSettings,
  type WindDownStep,
  windDownStepSchema,
} from '~/domain/windDown';

const DEFAULT_STEP_MINUTES = 5;

export const DEFAULT_WIND_DOWN_SETTINGS: WindDownSettings = {
  startTime: '22:30',
  steps: [
    { text: 'Dim the lights', minutes: 2 },
    { text: 'Write tomorrow’s list', minutes: 5 },
    { text: 'Lay out your clothes', minutes: 3 },
  ],
  proofMethod: 'charger',
  codePayload: null,
  enabled: true,
};

/** One step's inputs as typed. `id` identifies the step while the list is reordered. */
export interface StepDraft {
  id: number;
  text: string;
  minutesText: string;
}

export type WindDownDraft = Omit<WindDownSettings, 'steps'> & { steps: StepDraft[] };

interface ParsedStepDraft {
  /** Holds DEFAULT_STEP_MINUTES if `minutesText` is invalid. */
  step: WindDownStep;
  textError: string | null;
  minutesError: string | null;
}

interface ParsedWindDownDraft {
  settings: WindDownSettings;
  codeError: string | null;
  /** Names the first invalid input. Null if `settings` can be saved. */
  saveError: string | null;
}

function toStepDraft({ text, minutes }: WindDownStep, id: number): StepDraft {
  return { id, text, minutesText: String(minutes) };
}

export const DEFAULT_STEP_DRAFTS = DEFAULT_WIND_DOWN_SETTINGS.steps.map(toStepDraft);

export function createWindDownDraft(windDown: WindDownSettings | null): WindDownDraft {
  const { startTime, steps, proofMethod, codePayload, enabled } =
    windDown ?? DEFAULT_WIND_DOWN_SETTINGS;
  return { startTime, steps: steps.map(toStepDraft), proofMethod, codePayload, enabled };
}

/** Returns a step without text whose id is not in `steps`. */
export function createStepDraft(steps: readonly StepDraft[]): StepDraft {
  const id = Math.max(-1, ...steps.map((step) => step.id)) + 1;
  return toStepDraft({ text: '', minutes: DEFAULT_STEP_MINUTES }, id);
}

export function moveStep(
  steps: readonly StepDraft[],
  step: StepDraft,
  toIndex: number,
): StepDraft[] {
  const otherSteps = steps.filter((other) => other !== step);
  return [...otherSteps.slice(0, toIndex), step, ...otherSteps.slice(toIndex)];
}

function getTextError(text: string): string | null {
  if (normalizeText(text) === '') return 'Say what to do in this step, or remove it.';
  return getMaxLengthError(text, MAX_STEP_TEXT_LENGTH, 'step');
}

export function parseStepDraft({ text, minutesText }: StepDraft): ParsedStepDraft {
  const minutes = windDownStepSchema.shape.minutes.safeParse(parseWholeNumber(minutesText)).data;
  return {
    step: { text: normalizeText(text), minutes: minutes ?? DEFAULT_STEP_MINUTES },
    textError: getTextError(text),
    minutesError:
      minutes === undefined ? `Choose ${MIN_STEP_MINUTES} to ${MAX_STEP_MINUTES} minutes.` : null,
  };
}

export function parseWindDownDraft(draft: WindDownDraft): ParsedWindDownDraft {
  const parsedSteps = draft.steps.map(parseStepDraft);
  const invalidIndex = parsedSteps.findIndex(
    ({ textError, minutesError }) => textError !== null || minutesError !== null,
  );
  const isCodeMissing = draft.proofMethod === 'code' && !draft.codePayload;

  function getSaveError(): string | null {
    if (invalidIndex >= 0) return `Not saved yet. Check step ${invalidIndex + 1}.`;
    return isCodeMissing ? 'Not saved yet. Register a code.' : null;
  }

  return {
    settings: { ...draft, steps: parsedSteps.map(({ step }) => step) },
    codeError: isCodeMissing ? 'Register a code, or choose another proof.' : null,
    saveError: getSaveError(),
  };
}
