import { randomUUID } from 'node:crypto';
import type { City, Country, Provenance } from '../../src/api/generated/types.gen';
import { vCitySections, vCountrySections } from '../../src/api/generated/valibot.gen';

const PROVENANCE: Provenance = {
  origin: 'baseline',
  source: 'Sample content',
  date: '2027-01-01',
  isReviewed: false,
};

const SHARED_FIELDS = {
  aliases: [],
  riskLevel: 3,
  revision: 1,
  updatedAt: '2027-03-14T03:40:00.000Z',
  levelProvenance: PROVENANCE,
  hasAnalystLevel: false,
  raisedAdvisoryLevel: null,
  emergencyNumbers: [{ service: 'Police', number: '999' }],
};

function buildSections<Key extends string>(schemaEntries: Record<Key, unknown>, name: string) {
  const keys = Object.keys(schemaEntries);
  return {
    sections: Object.fromEntries(
      keys.map((key) => [key, `Sample ${key} text for ${name}.`]),
    ) as Record<Key, string>,
    sectionProvenance: Object.fromEntries(keys.map((key) => [key, PROVENANCE])) as Record<
      Key,
      Provenance
    >,
  };
}

export function buildCountry({ name = 'Kenya', ...overrides }: Partial<Country> = {}): Country {
  return {
    ...SHARED_FIELDS,
    ...buildSections(vCountrySections.entries, name),
    code: 'KE',
    name,
    region: 'Africa',
    subregion: 'Eastern Africa',
    advisories: [],
    cities: [],
    activeIncidentCount: 0,
    activeIncidents: [],
    ...overrides,
  };
}

export function buildCity({ name = 'Nairobi', ...overrides }: Partial<City> = {}): City {
  return {
    ...SHARED_FIELDS,
    ...buildSections(vCitySections.entries, name),
    id: randomUUID(),
    name,
    countryCode: 'KE',
    countryName: 'Kenya',
    lat: -1.28333,
    lon: 36.81667,
    isCapital: true,
    timeZone: 'Africa/Nairobi',
    currencyCode: 'KES',
    mainAirportCode: 'NBO',
    ...overrides,
  };
}
