import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { IconTile, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { formatRecentTime } from '../../../format/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useServices } from '../../../services/DeviceServices';
import { useTimeZone } from '../../../store/hooks';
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
  const label = onRequest ? 'Allow' : 'Open settings';
  return (
    <ListRow
      title={title}
      subtitle={isGranted ? grantedText : 'Not allowed'}
      leading={<IconTile name={icon} tone={isGranted ? 'success' : 'warning'} />}
      trailing={
        <Button
          label={label}
          accessibilityLabel={`${title}: ${label}`}
          variant="link"
          onPress={onRequest ?? links.openSystemSettings}
          style={styles.action}
        />
      }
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

const styles = StyleSheet.create({ action: { maxWidth: '40%' } });
