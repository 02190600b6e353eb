import { refresh as refreshNetInfo } from '@react-native-community/netinfo';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { Touchable } from '../../components/Touchable';
import { useAppSelector, useIsOnline } from '../../store/hooks';
import { MIN_TOUCH_SIZE, radii, useTheme } from '../../theme';
import { useAccount } from '../account/AccountProvider';
import { useLocation } from '../location/useLocation';
import { useLoadedProfilesQuery } from '../profiles/endpoints';
import { getAlertStatus, type AlertStatus } from './alertStatus';
import { selectRegistrationStatus } from './pushState';
import { useNotificationPermission } from './useNotificationPermission';

function useAlertStatus() {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const location = useLocation();
  const { isGranted, enableNotifications } = useNotificationPermission();
  const profilesQuery = useLoadedProfilesQuery();
  const status = getAlertStatus({
    isOnline: useIsOnline(),
    profiles: profilesQuery.data?.items,
    hasProfilesError: profilesQuery.isError,
    isPushEnabled: useAccount().user.pushEnabled,
    areNotificationsAllowed: isGranted,
    registrationStatus: useAppSelector(selectRegistrationStatus),
    locationPermissionStatus: location.permissionStatus,
    isLocationShared:
      location.storedLocation !== undefined && !location.isUnavailable && !location.uploadError,
  });

  function retryConnection() {
    void refreshNetInfo();
    showToast({
      title: "You're offline",
      message: 'Turn on Wi-Fi or mobile data. Missed alerts arrive when you reconnect.',
      leading: <IconTile name="cloud-off-outline" tone="caution" />,
    });
  }

  const openProfiles = () => navigation.navigate('Profiles');
  const openSettings = () => navigation.navigate('Settings');
  const actionByStatus: Record<AlertStatus, { label: string; onPress: () => void }> = {
    on: { label: 'Alerts are on', onPress: openProfiles },
    checking: { label: 'Checking alerts…', onPress: openSettings },
    offline: { label: 'Offline, alerts paused', onPress: retryConnection },
    unknown: { label: "Couldn't check alerts", onPress: profilesQuery.refetch },
    noProfile: { label: 'No alert profile', onPress: () => navigation.navigate('ProfileEditor') },
    profilesOff: { label: 'All profiles are off', onPress: openProfiles },
    pushOff: { label: 'Push alerts are off', onPress: openSettings },
    notificationsOff: { label: 'Notifications are off', onPress: enableNotifications },
    unregistered: { label: 'Phone not registered', onPress: openSettings },
    locationOff: { label: 'Location is off', onPress: location.enableLocation },
    noLocation: { label: 'Waiting for location', onPress: location.retryPosition },
  };
  return { status, ...actionByStatus[status] };
}

/** Says whether alerts will reach this phone. A tap leads to the fix. */
export function AlertStatusLine() {
  const { colors, tones } = useTheme();
  const { status, label, onPress } = useAlertStatus();
  const dotColor = status === 'on' ? tones.success.text : colors.outline;

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      {status === 'on' || status === 'checking' ? (
        <Row gap={6}>
          <View style={[styles.dot, { backgroundColor: dotColor }]} />
          <Text variant="metadata" style={styles.label}>
            {label}
          </Text>
        </Row>
      ) : (
        <Row gap={2} style={[styles.pill, { backgroundColor: tones.warning.fill }]}>
          <Text variant="metadataStrong" color={tones.warning.text} style={styles.label}>
            {label}
          </Text>
          <Icon name="chevron-right" size={16} color={tones.warning.text} />
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, justifyContent: 'center' },
  dot: { width: 8, height: 8, borderRadius: 4 },
  pill: { paddingVertical: 5, paddingLeft: 12, paddingRight: 6, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
