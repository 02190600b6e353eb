import type { Database } from '../../database/connection.js';
import { ApiError } from '../../http/errors.js';
import type {
  NewProfile,
  Profile,
  ProfileCriteria,
  ProfileList,
  ProfilePatch,
  ProfilePreview,
} from '../../http/generated/types.gen.js';
import { computeWindowStart } from '../incidents/summary.js';
import { countMatchingIncidents } from '../matching/queries.js';
import { resolveArea } from './area.js';

interface ProfileKey {
  id: string;
  userId: string;
}

const MAX_PROFILE_COUNT = 20;
const PROFILE_COLUMNS = [
  'id',
  'name',
  'areaType',
  'areaName',
  'countryCode',
  'lat',
  'lon',
  'radiusKm',
  'minThreat',
  'enabled',
] as const;

/** A current-location profile's centre is the user's position, which no response contains. */
function redactLocation(profile: Profile): Profile {
  return profile.areaType === 'current_location' ? { ...profile, lat: null, lon: null } : profile;
}

function selectProfiles(database: Database, userId: string) {
  return database.selectFrom('alertProfiles').select(PROFILE_COLUMNS).where('userId', '=', userId);
}

/** Serialises a user's profile writes with each other and with the recenter_profiles trigger. */
async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
}

export async function listProfiles(database: Database, userId: string): Promise<ProfileList> {
  const profiles = await selectProfiles(database, userId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return { items: profiles.map(redactLocation), maxCount: MAX_PROFILE_COUNT };
}

export function createProfile(
  database: Database,
  userId: string,
  newProfile: NewProfile,
): Promise<Profile> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const profiles = await selectProfiles(transaction, userId).execute();
    if (profiles.length >= MAX_PROFILE_COUNT) {
      throw new ApiError('profile_limit_reached', `The limit is ${MAX_PROFILE_COUNT} profiles`);
    }

    const { name, minThreat, enabled } = newProfile;
    const area = await resolveArea(transaction, userId, newProfile);
    const profile = await transaction
      .insertInto('alertProfiles')
      .values({ userId, name: name.trim(), minThreat, enabled, ...area })
      .returning(PROFILE_COLUMNS)
      .executeTakeFirstOrThrow();
    return redactLocation(profile);
  });
}

export function updateProfile(
  database: Database,
  { id, userId }: ProfileKey,
  patch: ProfilePatch,
): Promise<Profile> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const current = await selectProfiles(transaction, userId)
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirst();
    if (!current) throw new ApiError('not_found');

    const patched = { ...redactLocation(current), ...patch };
    const { name, minThreat, enabled } = patched;
    const area = await resolveArea(transaction, userId, patched);
    const profile = await transaction
      .updateTable('alertProfiles')
      .set({ name: name.trim(), minThreat, enabled, ...area })
      .where('id', '=', id)
      .returning(PROFILE_COLUMNS)
      .executeTakeFirstOrThrow();
    return redactLocation(profile);
  });
}

export async function deleteProfile(database: Database, { id, userId }: ProfileKey): Promise<void> {
  const { numDeletedRows } = await database
    .deleteFrom('alertProfiles')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw new ApiError('not_found');
}

export async function previewProfile(
  database: Database,
  userId: string,
  criteria: ProfileCriteria,
): Promise<ProfilePreview> {
  const area = await resolveArea(database, userId, criteria);
  if (area.areaType === 'current_location' && area.lat === null) return { matchCount: null };

  const profile = { ...area, minThreat: criteria.minThreat };
  return { matchCount: await countMatchingIncidents(database, profile, computeWindowStart('30d')) };
}
