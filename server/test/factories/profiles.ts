import type { Database } from '../../src/database/connection.js';
import { selectMatchingProfiles } from '../../src/features/matching/queries.js';
import type {
  LocationUpload,
  NewIncident,
  NewProfile,
  Profile,
  StoredLocation,
} from '../../src/http/generated/types.gen.js';
import type { TestUser } from './accounts.js';

export const NAIROBI = { lat: -1.2921, lon: 36.8219 };
/** 440 km from Nairobi. */
export const MOMBASA = { lat: -4.0435, lon: 39.6682 };

export function buildNewProfile(overrides: Partial<NewProfile> = {}): NewProfile {
  return {
    name: 'Nairobi office',
    areaType: 'point_radius',
    ...NAIROBI,
    radiusKm: 50,
    minThreat: 3,
    ...overrides,
  };
}

/** Creates a profile, by default for level 3 and above within 50 km of Nairobi. */
export async function createTestProfile(
  { api }: Pick<TestUser, 'api'>,
  overrides: Partial<NewProfile> = {},
): Promise<Profile> {
  const response = await api.post('/profiles').send(buildNewProfile(overrides)).expect(201);
  return response.body as Profile;
}

/** Uploads a location, by default Nairobi at the present time. */
export async function uploadTestLocation(
  { api }: Pick<TestUser, 'api'>,
  overrides: Partial<LocationUpload> = {},
): Promise<StoredLocation> {
  const upload = { ...NAIROBI, capturedAt: new Date().toISOString(), ...overrides };
  const response = await api.put('/location').send(upload).expect(200);
  return response.body as StoredLocation;
}

/** Lists the profiles that match an incident, by default of level 4 in Nairobi. */
export async function listMatchingProfileIds(
  { database }: { database: Database },
  overrides: Partial<NewIncident> = {},
): Promise<string[]> {
  const incident = { ...NAIROBI, threatLevel: 4, countryCode: 'KE', ...overrides };
  const matches = await selectMatchingProfiles(database, incident).execute();
  return matches.map(({ profileId }) => profileId);
}
