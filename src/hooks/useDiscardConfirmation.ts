import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useServices } from './useServices';

/**
 * Asks for confirmation before the enclosing editor closes while `hasChanges` is true. Returns a
 * function that runs `saveChanges` and closes the editor without asking; a second call, as from a
 * double tap, does nothing.
 */
export function useDiscardConfirmation(hasChanges: boolean): (saveChanges: () => void) => void {
  const { confirmDialog } = useServices();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canClose =
      isSavedRef.current ||
      (await confirmDialog.requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you changed here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) navigation.dispatch(data.action);
  });

  return function saveAndClose(saveChanges) {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    saveChanges();
    // An alarm that fires replaces every route, this editor included.
    if (navigation.isFocused()) navigation.goBack();
  };
}
