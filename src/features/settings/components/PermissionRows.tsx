import { useWindowDimensions } from 'react-native';
import { Chevron, IconTile, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatRecentTime } from '../../../format/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { MIN_REGULAR_WINDOW_WIDTH, useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useServices } from '../../../services/DeviceServices';
import { useTimeZone } from '../../../store/hooks';
import { useTheme } from '../../../theme';
import { useLocation } from '../../location/useLocation';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';

interface PermissionRowProps {
  title: string;
  icon: IconName;
  isGranted: boolean;
  grantedText?: string;
  /** Set while the app itself can still ask. Otherwise the row links to the system settings. */
  onRequest?: () => void;
}

function PermissionRow({
  title,
  icon,
  isGranted,
  grantedText = 'Allowed',
  onRequest,
}: PermissionRowProps) {
  const { links } = useServices();
  const { colors } = useTheme();
  const isNarrowWindow = useIsNarrowWindow(
    MIN_REGULAR_WINDOW_WIDTH * useWindowDimensions().fontScale,
  );
  const actionLabel = (
    <Text variant="metadataStrong" color={colors.primary}>
      {onRequest ? 'Allow' : 'Open settings'}
    </Text>
  );

  return (
    <ListRow
      title={title}
      subtitle={isGranted ? grantedText : 'Not allowed'}
      leading={<IconTile name={icon} tone={isGranted ? 'success' : 'warning'} />}
      trailing={isNarrowWindow ? <Chevron /> : actionLabel}
      onPress={onRequest ?? links.openSystemSettings}
    />
  );
}

export function NotificationPermissionRow() {
  const { isGranted = false, canRequest, enableNotifications } = useNotificationPermission();
  return (
    <PermissionRow
      title="Notifications"
      icon={isGranted ? 'bell-check-outline' : 'bell-off-outline'}
      isGranted={isGranted}
      onRequest={canRequest ? enableNotifications : undefined}
    />
  );
}

export function LocationPermissionRow() {
  const { permissionStatus, storedLocation, enableLocation } = useLocation();
  const timeZone = useTimeZone();
  const now = useCurrentTime();
  const isGranted = permissionStatus === 'granted';
  return (
    <PermissionRow
      title="Location"
      icon={isGranted ? 'map-marker-outline' : 'map-marker-off-outline'}
      isGranted={isGranted}
      grantedText={
        storedLocation &&
        `Last shared ${formatRecentTime(storedLocation.capturedAt, timeZone, now)}`
      }
      onRequest={permissionStatus === 'undetermined' ? enableLocation : undefined}
    />
  );
}
