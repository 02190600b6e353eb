import { useState } from 'react';
import { useConfirm, type ConfirmOptions } from '../../components/ConfirmProvider';
import { useToast } from '../../components/ToastProvider';
import { describeProfileError } from '../profiles/descriptions';
import { useProfileActions } from '../profiles/useProfileActions';

interface ProfileChange {
  confirmation: ConfirmOptions;
  sendRequests: () => Promise<unknown>;
  successMessage: string;
}

/** Confirms a change to the user's profiles, applies it and reports the outcome. */
export function useProfileChange() {
  const requestConfirmation = useConfirm();
  const { checkConnection } = useProfileActions();
  const { showSuccess, showError } = useToast();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'sending'>('idle');

  async function submitChange({ confirmation, sendRequests, successMessage }: ProfileChange) {
    if (!checkConnection()) return;
    setStatus('confirming');
    try {
      if (!(await requestConfirmation(confirmation))) return;
      setStatus('sending');
      await sendRequests();
      showSuccess(successMessage);
    } catch (error) {
      showError("Couldn't change your alerts", describeProfileError(error));
    } finally {
      setStatus('idle');
    }
  }

  return { submitChange, isConfirming: status === 'confirming', isSending: status === 'sending' };
}
