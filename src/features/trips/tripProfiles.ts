import type { NewProfile, Profile, ProfileList, Trip } from '../../api/generated/types.gen';
import { MAX_NAME_LENGTH } from '../profiles/profileForm';
import { listTripCountryCodes } from './trips';

export const TRIP_MIN_THREAT = 3;

/** The name marks a profile that "Alert me" created, on any device, until the user renames it. */
const NAME_PREFIX = 'Trip: ';

export interface AlertPlan {
  profilesToEnable: Profile[];
  countryCodesToCreate: string[];
  /** The countries that the plan covers, by either means. */
  includedCountryCodes: string[];
  /** The countries that the profile limit leaves out. */
  excludedCountryCodes: string[];
}

export function buildTripProfile(countryCode: string, countryName: string): NewProfile {
  const name = `${NAME_PREFIX}${countryName}`.slice(0, MAX_NAME_LENGTH);
  return { name, areaType: 'country', countryCode, minThreat: TRIP_MIN_THREAT };
}

/** Plans alerts for the trip's countries that lack them. An existing profile is never duplicated. */
export function planTripAlerts(trip: Trip, { items: profiles, maxCount }: ProfileList): AlertPlan {
  const plan: AlertPlan = {
    profilesToEnable: [],
    countryCodesToCreate: [],
    includedCountryCodes: [],
    excludedCountryCodes: [],
  };

  for (const countryCode of listTripCountryCodes([trip])) {
    const coveringProfiles = profiles.filter(
      (profile) => profile.countryCode === countryCode && profile.minThreat <= TRIP_MIN_THREAT,
    );
    if (coveringProfiles.some(({ enabled }) => enabled)) continue;

    const [disabledProfile] = coveringProfiles;
    if (disabledProfile) {
      plan.profilesToEnable.push(disabledProfile);
      plan.includedCountryCodes.push(countryCode);
    } else if (profiles.length + plan.countryCodesToCreate.length < maxCount) {
      plan.countryCodesToCreate.push(countryCode);
      plan.includedCountryCodes.push(countryCode);
    } else {
      plan.excludedCountryCodes.push(countryCode);
    }
  }
  return plan;
}

/** The profiles that "Alert me" created for a past trip's countries, and that no active trip needs. */
export function listRemovableProfiles(
  pastTrip: Trip,
  activeTrips: Trip[],
  profiles: Profile[],
): Profile[] {
  const neededCountryCodes = listTripCountryCodes(activeTrips);
  return listTripCountryCodes([pastTrip])
    .filter((countryCode) => !neededCountryCodes.includes(countryCode))
    .flatMap((countryCode) => profiles.filter((profile) => profile.countryCode === countryCode))
    .filter(({ name }) => name.startsWith(NAME_PREFIX));
}
