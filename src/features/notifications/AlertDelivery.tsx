import { useReadSync } from '../alerts/useReadSync';
import { useDeviceRegistration } from './useDeviceRegistration';
import { useIconBadge } from './useIconBadge';
import { useIncomingAlerts } from './useIncomingAlerts';
import { usePermissionPrompt } from './usePermissionPrompt';
import { usePermissionSync } from './usePermissionSync';
import { usePushTaps } from './usePushTaps';

/** Connects the phone to the user's alerts. Mount it once, after navigation is ready. */
export function AlertDelivery() {
  usePermissionSync();
  usePermissionPrompt();
  useDeviceRegistration();
  useIncomingAlerts();
  usePushTaps();
  useReadSync();
  useIconBadge();
  return null;
}
