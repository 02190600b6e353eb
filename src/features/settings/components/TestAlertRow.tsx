import { ActivityIndicator } from 'react-native';
import { describeError } from '../../../api/errors';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useToast } from '../../../components/ToastProvider';
import { useTheme } from '../../../theme';
import { useSendTestPushMutation } from '../../notifications/endpoints';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';

const FAILURE_TITLE = "Couldn't send a test alert";
const MESSAGE_BY_CODE = {
  no_device: "This phone isn't registered for push alerts yet.",
  push_failed: "The push service didn't accept it. Try again in a few minutes.",
};

export function TestAlertRow() {
  const { colors } = useTheme();
  const { showSuccess, showError } = useToast();
  const { isGranted } = useNotificationPermission();
  const [sendTestPush, { isLoading }] = useSendTestPushMutation();

  async function handlePress() {
    if (isLoading) return;
    if (!isGranted) return showError(FAILURE_TITLE, 'Allow notifications for Farwatch first.');

    const { data, error } = await sendTestPush();
    if (!data) return showError(FAILURE_TITLE, describeError(error, MESSAGE_BY_CODE));
    if (data.sentCount < data.deviceCount) {
      return showError(`Sent to only ${data.sentCount} of your ${data.deviceCount} phones`);
    }
    showSuccess('Test alert sent', 'It should arrive in a few seconds.');
  }

  return (
    <ListRow
      title="Send a test alert"
      leading={<IconTile name="send-check-outline" />}
      trailing={
        isLoading ? <ActivityIndicator aria-label="Sending" color={colors.primary} /> : undefined
      }
      onPress={handlePress}
    />
  );
}
