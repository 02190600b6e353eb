import { useCallback, useEffect, useState } from 'react';
import type { DeviceRegistration } from '../../api/generated/types.gen';
import { retryUntilSuccess } from '../../api/retry';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useServices } from '../../services/DeviceServices';
import { useAppDispatch, useIsOnline } from '../../store/hooks';
import { useRegisterDeviceMutation } from './endpoints';
import { registrationChanged } from './pushState';
import { useNotificationPermission } from './useNotificationPermission';

const TOKEN_TIMEOUT_MS = 15_000;

/**
 * Uploads the push token once notifications are allowed, when it changes, and again on each
 * foreground and reconnection, because the server drops tokens that a provider rejects.
 */
export function useDeviceRegistration(): void {
  const { notifications } = useServices();
  const dispatch = useAppDispatch();
  const [registerDevice] = useRegisterDeviceMutation();
  const { isGranted } = useNotificationPermission();
  const canRegister = useIsOnline() && isGranted;
  const [{ token, platform }, setDevice] = useState<Partial<DeviceRegistration>>({});
  const [foregroundCount, setForegroundCount] = useState(0);
  const reportFailure = useCallback(() => dispatch(registrationChanged('failed')), [dispatch]);

  useOnForeground(() => setForegroundCount((count) => count + 1));
  useEffect(() => notifications.addTokenListener(setDevice), [notifications]);

  useEffect(() => {
    if (!canRegister || token) return;
    const timer = setTimeout(reportFailure, TOKEN_TIMEOUT_MS);
    const cancelRetry = retryUntilSuccess(
      async () => setDevice(await notifications.getDeviceToken()),
      reportFailure,
    );
    return () => {
      clearTimeout(timer);
      cancelRetry();
    };
  }, [canRegister, token, notifications, reportFailure]);

  useEffect(() => {
    if (!canRegister || !token || !platform) return;
    return retryUntilSuccess(async () => {
      await registerDevice({ token, platform }).unwrap();
      dispatch(registrationChanged('registered'));
    }, reportFailure);
  }, [canRegister, token, platform, foregroundCount, registerDevice, dispatch, reportFailure]);
}
