import type { Generated } from 'kysely';

export interface DestinationTables {
  countries: {
    code: string;
    name: string;
    aliases: string[];
    riskLevel: number;
    updatedAt: Generated<string>;
  };
  cities: {
    id: Generated<string>;
    geonamesId: number;
    countryCode: string;
    name: string;
    aliases: string[];
    lat: number;
    lon: number;
    population: number;
    timeZone: string;
    airportCodes: string[];
    riskLevel: number;
    updatedAt: Generated<string>;
  };
}
