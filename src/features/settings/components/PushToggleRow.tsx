import { describeError } from '../../../api/errors';
import { IconTile } from '../../../components/Icon';
import { useToast } from '../../../components/ToastProvider';
import { ToggleRow } from '../../../components/ToggleRow';
import { useAccount } from '../../account/AccountProvider';
import { useGetAccountQuery, useUpdateAccountMutation } from '../../account/endpoints';

export function PushToggleRow() {
  const { user } = useAccount();
  const { showError } = useToast();
  const { fulfilledTimeStamp: accountFetchTime = 0 } = useGetAccountQuery();
  const [updateAccount, update] = useUpdateAccountMutation();

  // The requested value shows from the tap until the account has been refetched.
  const isAccountOutdated = update.isLoading || (update.fulfilledTimeStamp ?? 0) > accountFetchTime;
  const isEnabled = isAccountOutdated
    ? update.originalArgs?.pushEnabled === true
    : user.pushEnabled;

  async function handleChange(pushEnabled: boolean) {
    if (update.isLoading) return;
    const { error } = await updateAccount({ pushEnabled });
    if (error) showError("Couldn't change push alerts", describeError(error));
  }

  return (
    <ToggleRow
      title="Push alerts"
      subtitle={isEnabled ? undefined : 'Off on all your phones'}
      leading={<IconTile name="bell-ring-outline" />}
      value={isEnabled}
      onChange={handleChange}
    />
  );
}
