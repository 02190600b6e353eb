import { getTimezoneOffset } from 'date-fns-tz';
import { isValidPhoneNumber } from 'libphonenumber-js/max';
import * as v from 'valibot';
import {
  booleanCellSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../../../imports/value-schemas.js';
import { GOVERNMENT_IDS } from '../governments.js';
import { findClimateDescription } from '../sections/climate.js';

const MAX_TEXT_LENGTH = 2000;

const text = createRequiredTextSchema(MAX_TEXT_LENGTH);
const textOrEmpty = createTextSchema(MAX_TEXT_LENGTH);
const flag = v.pipe(booleanCellSchema, v.boolean('is required'));
const date = v.pipe(v.string(), v.isoDate());
const httpsUrl = v.pipe(v.string(), v.url(), v.startsWith('https://'));
const government = v.picklist(GOVERNMENT_IDS);
const countryCode = v.pipe(v.string(), v.regex(/^[A-Z]{2}$/));
const threeLetterCode = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));

function allowEmptyCell<Schema extends v.GenericSchema<string>>(schema: Schema) {
  return v.union([v.literal(''), schema]);
}

function createNumberCell(min: number, max: number) {
  return v.pipe(v.string(), v.decimal(), v.toNumber(), v.minValue(min), v.maxValue(max));
}

function createListCell(item: v.GenericSchema<string>) {
  return v.pipe(
    v.string(),
    v.transform((cell) => cell.split('|').filter(Boolean)),
    v.array(item),
  );
}

const integer = v.pipe(createNumberCell(0, 1e9), v.integer());
const coordinates = { lat: createNumberCell(-90, 90), lon: createNumberCell(-180, 180) };

export const countryRowSchema = v.object({
  code: countryCode,
  name: text,
  aliases: createListCell(text),
  region: text,
  subregion: text,
  currencyCode: allowEmptyCell(threeLetterCode),
  drivingSide: v.picklist(['left', 'right']),
  administeredBy: allowEmptyCell(countryCode),
});

export const cityRowSchema = v.object({
  geonamesId: integer,
  countryCode,
  name: text,
  aliases: createListCell(text),
  region: textOrEmpty,
  ...coordinates,
  population: integer,
  timeZone: v.pipe(
    text,
    v.check((zone) => !Number.isNaN(getTimezoneOffset(zone)), 'must be an IANA time zone'),
  ),
  isCapital: flag,
  koppenClass: v.pipe(
    text,
    v.check(
      (value) => findClimateDescription(value) !== undefined,
      'must be a Köppen-Geiger class',
    ),
  ),
  airportCodes: createListCell(threeLetterCode),
  role: textOrEmpty,
});

export const airportRowSchema = v.object({
  iataCode: threeLetterCode,
  name: text,
  ...coordinates,
  isClosed: flag,
});

export const advisoryRowSchema = v.object({
  countryCode,
  government,
  score: v.pipe(createNumberCell(1, 4), v.integer()),
  hasRegionalWarning: flag,
  publishedAt: v.pipe(v.string(), v.isoTimestamp()),
  url: httpsUrl,
});

export const embassyRowSchema = v.object({
  countryCode,
  government,
  name: text,
  city: text,
  hostCountryCode: countryCode,
  address: textOrEmpty,
  phones: createListCell(
    v.pipe(
      v.string(),
      v.check((phone) => isValidPhoneNumber(phone), 'must be valid international numbers'),
    ),
  ),
  email: allowEmptyCell(v.pipe(v.string(), v.rfcEmail())),
  url: allowEmptyCell(httpsUrl),
});

export const sourceDatesSchema = v.strictObject(v.entriesFromList(GOVERNMENT_IDS, date));

export const healthRowSchema = v.object({
  countryCode,
  vaccines: createListCell(text),
  yellowFeverRisk: v.picklist(['none', 'low', 'present']),
  yellowFeverCertificate: allowEmptyCell(
    v.picklist(['not_required', 'from_risk_countries', 'required']),
  ),
  malariaRisk: allowEmptyCell(v.picklist(['none', 'some_areas', 'widespread'])),
  sourceDate: date,
});

const regionalWarningSchema = v.strictObject({
  area: text,
  reason: v.optional(text),
  score: v.picklist([3, 4]),
  governments: v.pipe(v.array(government), v.nonEmpty()),
  cities: v.optional(v.array(text), []),
});

const emergencyNumberSchema = v.strictObject({
  service: text,
  number: v.pipe(v.string(), v.regex(/^\+?\d[\d -]*\d$/)),
});

export const countryGuideSchema = v.strictObject({
  sources: v.partial(sourceDatesSchema),
  summary: text,
  threats: v.optional(v.array(v.strictObject({ topic: text, text })), []),
  crime: v.optional(text),
  civilUnrest: v.optional(text),
  transport: v.optional(text),
  regionalWarnings: v.optional(v.array(regionalWarningSchema), []),
  emergencyNumbers: v.optional(v.array(emergencyNumberSchema), []),
  etiquette: v.strictObject({ business: v.array(text), social: v.array(text) }),
});

export const cityGuideSchema = v.strictObject({
  geonamesId: v.number(),
  overview: text,
  businessDistricts: text,
  areasToAvoid: text,
  crime: text,
  protestSites: text,
  airportTransfer: text,
  transport: text,
  seasons: text,
});
