import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { CONNECTION_REQUIRED_MESSAGE, describeError } from '../../api/errors';
import type { Profile } from '../../api/generated/types.gen';
import { useConfirm } from '../../components/ConfirmProvider';
import { useToast } from '../../components/ToastProvider';
import { useIsOnline } from '../../store/hooks';
import { useDeleteProfileMutation, useUpdateProfileMutation } from './endpoints';

/** Changes to a saved profile. Each reports its own failure in a toast. */
export function useProfileActions() {
  const isOnline = useIsOnline();
  const { showError } = useToast();
  const requestConfirmation = useConfirm();
  const [updateProfile] = useUpdateProfileMutation();
  const [deleteProfile, { isLoading: isDeleting }] = useDeleteProfileMutation();

  /** Returns false, and tells the user why, if the phone is offline. */
  function checkConnection(): boolean {
    if (!isOnline) showError("Profiles can't be changed offline", CONNECTION_REQUIRED_MESSAGE);
    return isOnline;
  }

  async function setProfileEnabled({ id, name }: Profile, enabled: boolean): Promise<void> {
    if (!checkConnection()) return;
    const { error } = await updateProfile({ id, enabled });
    if (error) showError(`Couldn't turn ${enabled ? 'on' : 'off'} “${name}”`, describeError(error));
  }

  /** Resolves to true if the profile was deleted. */
  async function confirmDeletion({ id, name }: Profile): Promise<boolean> {
    if (!checkConnection()) return false;
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message: 'This profile will stop sending alerts. The alerts you already have will stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    void notificationAsync(NotificationFeedbackType.Warning);
    const { error } = await deleteProfile(id);
    if (error) showError(`Couldn't delete “${name}”`, describeError(error));
    return !error;
  }

  return { checkConnection, setProfileEnabled, confirmDeletion, isDeleting };
}
