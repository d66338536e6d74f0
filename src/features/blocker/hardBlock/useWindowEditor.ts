import { useState } from 'react';

import type { WindowSettings } from '~/domain/blockConfig';
import { useAppContext } from '~/hooks/useAppContext';
import { useAppStore } from '~/hooks/useAppStore';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';

import { confirmBlockChanges, isWindowEnforced, saveBlockConfig } from '../blockerActions';
import { getWindowError, SETTINGS_LOCKED_ERROR } from './windowPresentation';

interface WindowEditor {
  draft: WindowSettings;
  draftError: string | null;
  saveError: string | null;
  updateDraft: (changes: Partial<WindowSettings>) => void;
  submitDraft: () => Promise<void>;
}

/** Holds the draft of the Hard Block window. Saving it also selects Hard Block mode. */
export function useWindowEditor(): WindowEditor {
  const context = useAppContext();
  const { haptics } = context.services;
  const { windowStart, windowEnd, weekdays } = useAppStore((state) => state.blockConfig);
  const savedSettings = { windowStart, windowEnd, weekdays };
  const [draft, setDraft] = useState(savedSettings);
  const [saveError, setSaveError] = useState<string | null>(null);
  const saveAndClose = useDiscardConfirmation(
    JSON.stringify(draft) !== JSON.stringify(savedSettings),
  );
  const draftError = getWindowError(draft);

  function refuseSave(error: string): void {
    haptics.playFeedback('warning');
    setSaveError(error);
  }

  function updateDraft(changes: Partial<WindowSettings>): void {
    setDraft((current) => ({ ...current, ...changes }));
    setSaveError(null);
  }

  async function submitDraft(): Promise<void> {
    if (draftError !== null) return refuseSave('Not saved yet. Check the hours and days.');
    const changes = { ...draft, mode: 'hard' } as const;
    if (!(await confirmBlockChanges(context, changes))) return;
    // The saved window can start while the editor is open.
    if (isWindowEnforced(context)) return refuseSave(SETTINGS_LOCKED_ERROR);
    haptics.playFeedback('success');
    saveAndClose(() => saveBlockConfig(context, changes));
  }

  return { draft, draftError, saveError, updateDraft, submitDraft };
}
