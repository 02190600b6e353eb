import { Banner } from '../../../components/Banner';
import { useAppSelector, useIsOnline } from '../../../store/hooks';
import { selectRegistrationStatus } from '../../notifications/pushState';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';

/** Explains why pushes cannot reach this phone. Renders nothing if they can. */
export function DeliveryWarning() {
  const { isGranted } = useNotificationPermission();
  const registrationStatus = useAppSelector(selectRegistrationStatus);
  const isOnline = useIsOnline();

  if (isGranted === false) {
    const message = 'Notifications are off for Farwatch. Alerts only appear inside the app.';
    return <Banner tone="warning" icon="bell-off-outline" message={message} />;
  }
  if (!isOnline) {
    const message = 'Offline. Missed alerts arrive when you reconnect.';
    return <Banner tone="caution" icon="cloud-off-outline" message={message} />;
  }
  if (registrationStatus === 'failed') {
    const message =
      "This phone isn't registered for push alerts. Farwatch keeps trying; if this lasts, contact your administrator.";
    return <Banner tone="warning" icon="cellphone-remove" message={message} />;
  }
  return null;
}
