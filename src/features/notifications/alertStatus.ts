import type { Profile } from '../../api/generated/types.gen';
import type { Permission } from '../../services/permission';
import type { RegistrationStatus } from './pushState';

/** An undefined value has not loaded yet. */
export interface DeliveryConditions {
  isOnline: boolean;
  profiles: Profile[] | undefined;
  hasProfilesError: boolean;
  isPushEnabled: boolean;
  areNotificationsAllowed: boolean | undefined;
  registrationStatus: RegistrationStatus;
  locationPermissionStatus: Permission['status'] | undefined;
  /** The server has a position, and the latest attempt to read and upload one did not fail. */
  isLocationShared: boolean;
}

/** Returns the first condition that keeps an alert from reaching this phone, or `on`. */
export function getAlertStatus(conditions: DeliveryConditions) {
  const { profiles, registrationStatus, locationPermissionStatus } = conditions;
  if (!conditions.isOnline) return 'offline';
  if (!profiles) return conditions.hasProfilesError ? 'unknown' : 'checking';
  if (profiles.length === 0) return 'noProfile';

  const enabledProfiles = profiles.filter((profile) => profile.enabled);
  if (enabledProfiles.length === 0) return 'profilesOff';
  if (!conditions.isPushEnabled) return 'pushOff';
  if (conditions.areNotificationsAllowed === false) return 'notificationsOff';
  if (registrationStatus === 'failed') return 'unregistered';
  if (registrationStatus === 'pending') return 'checking';

  if (enabledProfiles.every((profile) => profile.areaType !== 'current_location')) return 'on';
  if (locationPermissionStatus === undefined) return 'checking';
  if (locationPermissionStatus !== 'granted') return 'locationOff';
  return conditions.isLocationShared ? 'on' : 'noLocation';
}

export type AlertStatus = ReturnType<typeof getAlertStatus>;
