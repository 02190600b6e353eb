import type { Generated, JSONColumnType } from 'kysely';
import type {
  Advisory,
  CitySections,
  ContentPatch,
  CountrySections,
  EmergencyNumber,
  Government,
  Provenance,
  SectionKey,
} from '../../http/generated/types.gen.js';

export interface RegionalWarning {
  area: string;
  reason?: string;
  score: number;
  governments: Government[];
  cities: string[];
}

export interface CountryGuide {
  /** The date of each advisory that the guide draws on. */
  sources: Partial<Record<Government, string>>;
  summary: string;
  threats: { topic: string; text: string }[];
  crime?: string;
  civilUnrest?: string;
  transport?: string;
  regionalWarnings: RegionalWarning[];
  emergencyNumbers: EmergencyNumber[];
  etiquette: { business: string[]; social: string[] };
}

/** An embassy, high commission or consulate. */
export interface Mission {
  government: Government;
  name: string;
  city: string;
  /** Null for a mission inside the country that it serves. */
  hostCountryName: string | null;
  address: string;
  phones: string[];
  email: string;
  url: string;
}

export interface HealthFacts {
  vaccines: string[];
  yellowFeverRisk: 'none' | 'low' | 'present';
  yellowFeverCertificate: 'not_required' | 'from_risk_countries' | 'required' | '';
  malariaRisk: 'none' | 'some_areas' | 'widespread' | '';
  sourceDate: string;
}

interface CountryBaseline {
  drivingSide: 'left' | 'right';
  guide: CountryGuide;
  missions: Mission[];
  missionSourceDates: Record<Government, string>;
  health?: HealthFacts;
}

export interface CityAirport {
  iataCode: string;
  name: string;
  isClosed: boolean;
  /** Null for an airport in the city's own country. */
  hostCountryName: string | null;
}

interface CityBaseline {
  region: string;
  /** Replaces the sentence that names the city's country, unless it is empty. */
  role: string;
  koppenClass: string;
  airports: CityAirport[];
  /** Keyed by an airport's IATA code, or by the name of a city that has a mission. */
  distancesKm: Record<string, number>;
  guide?: {
    overview: string;
    businessDistricts: string;
    areasToAvoid: string;
    crime: string;
    protestSites: string;
    airportTransfer: string;
    transport: string;
    seasons: string;
  };
}

export interface AnalystContent {
  /** `seenAdvisoryKeys` identifies the advisories that were current when the level was set. */
  level?: { riskLevel: number; date: string; seenAdvisoryKeys: string[] };
  sections: Partial<
    Record<SectionKey, { action: 'edited' | 'confirmed'; text: string; date: string }>
  >;
}

interface PageColumns<Sections> {
  analystContent: AnalystContent;
  riskLevel: number;
  levelProvenance: Provenance;
  raisedAdvisoryLevel: number | null;
  sections: Sections;
  sectionProvenance: Record<keyof Sections, Provenance>;
  unreviewedSectionCount: number;
  revision: Generated<number>;
  updatedAt: Generated<string>;
}

interface AdvisoryColumns {
  countryCode: string;
  government: Government;
  score: number;
  publishedAt: string;
  url: string;
}

export interface StoredAdvisory extends AdvisoryColumns {
  hasRegionalWarning: boolean;
  origin: 'baseline' | 'import';
}

export interface AdvisoryText extends AdvisoryColumns {
  content: { sections: Partial<CountrySections>; missions: Mission[] };
}

export interface DestinationTables {
  countries: PageColumns<CountrySections> & {
    code: string;
    name: string;
    aliases: string[];
    region: string;
    subregion: string;
    currencyCode: string | null;
    boundaryId: string | null;
    administeredBy: string | null;
    baseline: CountryBaseline;
    advisorySummaries: JSONColumnType<Advisory[]>;
    emergencyNumbers: JSONColumnType<EmergencyNumber[]>;
  };
  cities: PageColumns<CitySections> & {
    id: Generated<string>;
    geonamesId: number;
    countryCode: string;
    name: string;
    aliases: string[];
    lat: number;
    lon: number;
    population: number;
    timeZone: string;
    isCapital: boolean;
    airportCodes: string[];
    mainAirportCode: string | null;
    baseline: CityBaseline;
  };
  advisories: StoredAdvisory;
  advisoryTexts: AdvisoryText;
  contentEdits: {
    id: Generated<string>;
    countryCode: string | null;
    cityId: string | null;
    revision: number;
    changes: Pick<ContentPatch, 'riskLevel' | 'sections' | 'confirmedSections'>;
    authorId: string | null;
    createdAt: Generated<string>;
  };
}
