import { isUnreachable } from '../../api/errors';
import type { StoredLocation } from '../../api/generated/types.gen';
import type { Permission } from '../../services/permission';

/** Beyond this distance the user is near a city, not in it. */
const CITY_RADIUS_KM = 25;

export type LocationStatus =
  | 'notAsked'
  | 'denied'
  | 'locating'
  | 'unavailable'
  | 'offline'
  | 'uploadFailed'
  | 'atSea'
  | 'inCountry';

export interface LocationState {
  permissionStatus?: Permission['status'];
  storedLocation?: StoredLocation;
  isUnavailable?: boolean;
  uploadError?: unknown;
}

/** The last known location outranks a failure to get a newer one. */
export function getLocationStatus(state: LocationState): LocationStatus {
  const { permissionStatus, storedLocation, isUnavailable, uploadError } = state;
  if (permissionStatus === 'undetermined') return 'notAsked';
  if (permissionStatus === 'denied') return 'denied';
  if (storedLocation) return storedLocation.countryCode ? 'inCountry' : 'atSea';
  if (isUnavailable) return 'unavailable';
  if (uploadError) return isUnreachable(uploadError) ? 'offline' : 'uploadFailed';
  return 'locating';
}

/** For example, "Nairobi, Kenya", "Near Nairobi, Kenya", "Kenya" or "At sea". */
export function describeLocation(state: LocationState, countryName: string | undefined): string {
  if (!state.storedLocation) {
    return getLocationStatus(state) === 'locating' ? 'Locating…' : 'No location';
  }

  const { countryCode, nearestCity } = state.storedLocation;
  if (!countryCode) return nearestCity ? `At sea, near ${nearestCity.name}` : 'At sea';
  if (!nearestCity) return countryName ?? countryCode;

  const prefix = nearestCity.distanceKm > CITY_RADIUS_KM ? 'Near ' : '';
  return `${prefix}${nearestCity.name}, ${countryName ?? countryCode}`;
}
