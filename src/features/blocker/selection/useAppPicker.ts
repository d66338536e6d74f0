import { useState } from 'react';

import type { AppSelection } from '~/domain/blockConfig';
import { requestPermissions } from '~/features/permissions/requestPermissions';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useAppContext } from '~/hooks/useAppContext';

import { confirmBlockChanges, saveBlockConfig } from '../blockerActions';
import { getSelectionError } from './selectionPresentation';
import { SETTINGS_LOCKED_ERROR } from '../hardBlock/windowPresentation';

interface AppPicker {
  isOpen: boolean;
  /** Why the last selection was refused. */
  error: string | null;
  openPicker: () => Promise<void>;
  submitSelection: (selection: AppSelection | null) => Promise<void>;
  dismissError: () => void;
}

export function useAppPicker(): AppPicker {
  const context = useAppContext();
  const { blockEnforcer, haptics } = context.services;
  const [isOpen, setIsOpen] = useState(false);
  const [error, setError] = useState<string | null>(null);
  useAnnouncement(error);

  async function openPicker(): Promise<void> {
    // The system picker lists apps only after Screen Time is authorized.
    if (blockEnforcer.getPermission() === 'undetermined') {
      await requestPermissions(context, ['screenTime']);
    }
    setError(null);
    setIsOpen(true);
  }

  function showResult(resultError: string | null): void {
    haptics.playFeedback(resultError === null ? 'success' : 'warning');
    setError(resultError);
  }

  async function submitSelection(selection: AppSelection | null): Promise<void> {
    setIsOpen(false);
    if (selection === null) return;
    const selectionError = getSelectionError(selection);
    if (selectionError !== null) {
      showResult(selectionError);
    } else if (await confirmBlockChanges(context, selection)) {
      showResult(saveBlockConfig(context, selection) ? null : SETTINGS_LOCKED_ERROR);
    }
  }

  return { isOpen, error, openPicker, submitSelection, dismissError: () => setError(null) };
}
