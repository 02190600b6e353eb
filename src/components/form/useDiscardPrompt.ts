import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../ConfirmProvider';

/** Asks before the screen closes with unsaved changes. Returns a function that closes it after a save. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canClose =
      isSaved.current ||
      (await requestConfirmation({
        title: 'Discard changes?',
        message: "What you entered here hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) navigation.dispatch(data.action);
  });

  return function closeAfterSave() {
    isSaved.current = true;
    // The user may have left while the request ran.
    if (navigation.isFocused()) navigation.goBack();
  };
}
