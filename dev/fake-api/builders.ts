import { randomUUID } from 'node:crypto';
import type { Account, Alert, Incident, Profile } from '../../src/api/generated/types.gen';

const DEFAULT_TIME = '2027-03-14T06:12:00.000Z';

type AccountOverrides = { [Key in keyof Account]?: Partial<Account[Key]> };

export function buildAccount({ user, organisation, entitlements }: AccountOverrides = {}): Account {
  return {
    user: {
      id: randomUUID(),
      email: 'traveller@example.com',
      name: 'Demo Traveller',
      role: 'traveller',
      pushEnabled: true,
      ...user,
    },
    organisation: {
      id: randomUUID(),
      name: 'Example Organisation',
      assistancePhone: '+44 20 7946 0000',
      locateUrl: 'https://tracking.example.com/',
      ...organisation,
    },
    entitlements: { assistance: true, tracking: true, deviceLocate: true, ...entitlements },
  };
}

export function buildIncident(overrides: Partial<Incident> = {}): Incident {
  const { occurredAt = DEFAULT_TIME, threatLevel = 4 } = overrides;
  return {
    id: randomUUID(),
    title: 'Protest blocks roads around Parliament',
    facts: 'Several thousand people have gathered.',
    advice: 'Stay out of the city centre until evening.',
    lat: -1.29,
    lon: 36.81972,
    threatLevel,
    countryCode: 'KE',
    locationLabel: 'Nairobi, Kenya',
    status: 'published',
    closureReason: null,
    revision: 1,
    revisions: [
      {
        revision: 1,
        status: 'published',
        threatLevel,
        updateNote: null,
        closureReason: null,
        publishedAt: occurredAt,
      },
    ],
    occurredAt,
    createdAt: occurredAt,
    publishedAt: occurredAt,
    updatedAt: occurredAt,
    alert: null,
    distanceKm: null,
    ...overrides,
  };
}

export function buildAlert(incident: Incident, overrides: Partial<Alert> = {}): Alert {
  const { id: incidentId, revision, createdAt, updatedAt } = incident;
  return {
    id: randomUUID(),
    incidentId,
    revision,
    createdAt,
    updatedAt,
    readAt: null,
    incident,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: randomUUID(),
    name: 'Kenya',
    areaType: 'country',
    countryCode: 'KE',
    areaName: 'Kenya',
    lat: null,
    lon: null,
    radiusKm: null,
    minThreat: 3,
    enabled: true,
    ...overrides,
  };
}
