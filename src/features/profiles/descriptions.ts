import { describeError } from '../../api/errors';
import type { Profile } from '../../api/generated/types.gen';
import { formatCount } from '../../format/text';

export const NO_PROFILES_MESSAGE = 'Choose the places and threat levels you want to hear about.';
export const PROFILE_LIMIT_MESSAGE = "You've reached the profile limit. Delete one to add another.";

export function describeArea({ areaType, areaName, countryCode, radiusKm }: Profile): string {
  if (areaType === 'country') return `All of ${areaName ?? countryCode}`;
  if (areaType === 'current_location') return `Within ${radiusKm} km of my location`;
  return areaName
    ? `Within ${radiusKm} km · near ${areaName}`
    : `Within ${radiusKm} km of a point on the map`;
}

export function describeMatchCount(matchCount: number): string {
  const countText = matchCount === 0 ? 'no alerts' : formatCount(matchCount, 'alert');
  return `Would have sent ${countText} in the last 30 days`;
}

export function describeProfileError(error: unknown): string {
  return describeError(error, { profile_limit_reached: PROFILE_LIMIT_MESSAGE });
}
