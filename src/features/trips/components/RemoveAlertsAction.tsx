import type { Profile } from '../../../api/generated/types.gen';
import { Button } from '../../../components/Button';
import { formatList } from '../../../format/text';
import { useDeleteProfileMutation } from '../../profiles/endpoints';
import { useProfileChange } from '../useProfileChange';

export function RemoveAlertsAction({ profiles }: { profiles: Profile[] }) {
  const [deleteProfile] = useDeleteProfileMutation();
  const { submitChange, isConfirming, isSending } = useProfileChange();

  function removeProfiles() {
    const names = formatList(profiles.map(({ name }) => `“${name}”`));
    return submitChange({
      confirmation: {
        title: 'Remove trip alerts?',
        message: `This trip has ended. We'll delete ${names} from your alert profiles. Alerts you have already received stay.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      },
      sendRequests: () => Promise.all(profiles.map(({ id }) => deleteProfile(id).unwrap())),
      successMessage: 'Trip alerts removed',
    });
  }

  return (
    <Button
      variant="tonal"
      isCompact
      isFlexible
      icon="bell-off-outline"
      label="Remove trip alerts"
      isDisabled={isConfirming}
      isBusy={isSending}
      onPress={removeProfiles}
    />
  );
}
