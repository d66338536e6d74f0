import { useState } from 'react';

import { useAppContext } from '~/hooks/useAppContext';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';

import { saveWindDown } from './saveWindDown';
import { createWindDownDraft, parseWindDownDraft, type WindDownDraft } from './windDownDraft';

interface WindDownEditor {
  draft: WindDownDraft;
  isNew: boolean;
  hasSubmitted: boolean;
  codeError: string | null;
  saveError: string | null;
  updateDraft: (changes: Partial<WindDownDraft>) => void;
  submitDraft: () => void;
}

export function useWindDownEditor(): WindDownEditor {
  const context = useAppContext();
  // Read once, so that the closing sheet does not react to its own save.
  const [windDown] = useState(context.store.getState().windDown);
  const [changes, setChanges] = useState<Partial<WindDownDraft>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const initialDraft = createWindDownDraft(windDown);
  const draft = { ...initialDraft, ...changes };
  const { settings, codeError, saveError } = parseWindDownDraft(draft);
  const saveAndClose = useDiscardConfirmation(
    JSON.stringify(draft) !== JSON.stringify(initialDraft),
  );

  function submitDraft(): void {
    setHasSubmitted(true);
    context.services.haptics.playFeedback(saveError === null ? 'success' : 'warning');
    if (saveError === null) saveAndClose(() => saveWindDown(context, settings));
  }

  return {
    draft,
    isNew: windDown === null,
    hasSubmitted,
    codeError: hasSubmitted ? codeError : null,
    saveError: hasSubmitted ? saveError : null,
    updateDraft: (newChanges) => setChanges((current) => ({ ...current, ...newChanges })),
    submitDraft,
  };
}
