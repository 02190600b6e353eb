import type {
  Account,
  Alert,
  City,
  Country,
  DeviceRegistration,
  Incident,
  LocationUpload,
  Profile,
  Trip,
} from '../../src/api/generated/types.gen';
import { buildAccount } from './builders';

export interface FakeUser {
  account: Account;
  isSubscribed: boolean;
  profiles: Profile[];
  /** Newest first. */
  alerts: Alert[];
  trips: Trip[];
  location?: LocationUpload;
  device?: DeviceRegistration;
}

export interface FakeState {
  users: FakeUser[];
  userByToken: Map<string, FakeUser>;
  /** Newest first. */
  incidents: Incident[];
  countries: Country[];
  /** The fake has no geography: every point is in the first city. */
  cities: City[];
}

export function buildFakeUser(overrides: Partial<FakeUser> = {}): FakeUser {
  return {
    account: buildAccount(),
    isSubscribed: true,
    profiles: [],
    alerts: [],
    trips: [],
    ...overrides,
  };
}
