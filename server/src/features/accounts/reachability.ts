import Papa from 'papaparse';
import type { Database } from '../../database/connection.js';
import { getOrganisationBySlug } from './organisations.js';

function listUserStates(database: Database, orgId: string) {
  return database
    .selectFrom('users')
    .select((builder) => {
      const devices = builder.selectFrom('devices').whereRef('devices.userId', '=', 'users.id');
      const profiles = builder
        .selectFrom('alertProfiles')
        .whereRef('alertProfiles.userId', '=', 'users.id')
        .where('enabled', '=', true);
      // A current-location profile has no bounds until the phone sends a location.
      const profilesWithArea = profiles.where((profile) =>
        profile('areaType', '=', 'country').or('bounds', 'is not', null),
      );
      return [
        'email',
        'name',
        'pushEnabled',
        builder.exists(devices).as('hasDevice'),
        builder.exists(profiles).as('hasProfile'),
        builder.exists(profilesWithArea).as('hasProfileWithArea'),
      ];
    })
    .where('orgId', '=', orgId)
    .where('active', '=', true)
    .orderBy('email')
    .execute();
}

type UserState = Awaited<ReturnType<typeof listUserStates>>[number];

function listReasons(user: UserState, subscriptionActive: boolean): string[] {
  const reasons: string[] = [];
  if (!subscriptionActive) reasons.push('subscription inactive');
  if (!user.hasDevice) reasons.push('no registered device');
  if (!user.pushEnabled) reasons.push('push turned off');
  if (!user.hasProfile) reasons.push('no enabled alert profile');
  else if (!user.hasProfileWithArea) reasons.push('no stored location');
  return reasons;
}

/** Returns CSV of the active users who would get no push for any incident. */
export async function buildReachabilityReport(
  database: Database,
  organisationSlug: string,
): Promise<string> {
  const organisation = await getOrganisationBySlug(database, organisationSlug);
  const users = await listUserStates(database, organisation.id);
  const rows = users.flatMap((user) => {
    const reasons = listReasons(user, organisation.subscriptionActive);
    return reasons.length > 0 ? [[user.email, user.name, reasons.join(', ')]] : [];
  });
  return Papa.unparse([['email', 'name', 'reason'], ...rows], {
    escapeFormulae: true,
    newline: '\n',
  });
}
