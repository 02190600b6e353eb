import { useServices } from '../../services/DeviceServices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { permissionChanged, selectPermission } from './pushState';

export function useNotificationPermission() {
  const { notifications, links } = useServices();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectPermission);
  const isGranted = permission && permission.status === 'granted';
  const canRequest = !isGranted && permission?.canAskAgain === true;

  return {
    /** Undefined until the system has answered. */
    isGranted,
    canRequest,
    /** Shows the system prompt, or opens the system settings once that is no longer possible. */
    async enableNotifications(): Promise<void> {
      if (canRequest) dispatch(permissionChanged(await notifications.requestPermission()));
      else await links.openSystemSettings();
    },
  };
}
