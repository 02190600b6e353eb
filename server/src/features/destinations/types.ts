import type { Selectable } from 'kysely';
import type { Tables } from '../../database/connection.js';
import type { AdvisoryText, StoredAdvisory } from '../../database/tables/destinations.js';

export const COUNTRY_INPUT_COLUMNS = [
  'code',
  'name',
  'aliases',
  'region',
  'subregion',
  'currencyCode',
  'boundaryId',
  'administeredBy',
  'baseline',
  'analystContent',
] as const;

export const CITY_INPUT_COLUMNS = [
  'geonamesId',
  'countryCode',
  'name',
  'aliases',
  'lat',
  'lon',
  'population',
  'timeZone',
  'isCapital',
  'baseline',
  'analystContent',
] as const;

export type CountryInput = Pick<
  Selectable<Tables['countries']>,
  (typeof COUNTRY_INPUT_COLUMNS)[number]
>;

export type CityInput = Pick<Selectable<Tables['cities']>, (typeof CITY_INPUT_COLUMNS)[number]>;

/** Everything that the pages of a country and its cities are composed from. */
export interface CountryContext {
  country: CountryInput;
  advisories: StoredAdvisory[];
  texts: AdvisoryText[];
  /** The administering state, for a territory with no advisory of its own. */
  parent?: CountryContext;
}
