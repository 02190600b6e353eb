import { formatInTimeZone } from 'date-fns-tz';
import type { CityAirport } from '../../../database/tables/destinations.js';
import type { CitySections } from '../../../http/generated/types.gen.js';
import { formatCountryName } from '../country-name.js';
import {
  escapeMarkdown,
  formatBold,
  formatField,
  formatList,
  formatTextTopic,
  formatTopic,
  joinBlocks,
  type Block,
} from '../markdown.js';
import { createGuideProvenance, createProvenance, UNVERIFIED_SOURCE } from '../provenance.js';
import type { CityInput, CountryContext, CountryInput } from '../types.js';
import { describeClimate } from './climate.js';
import { composeSeekingHelp } from './contacts.js';
import type { Section } from './section.js';
import { composeCitySecurity } from './security.js';

const DISTANT_AIRPORT_KM = 80;
const roundedFormat = new Intl.NumberFormat('en-GB', { maximumSignificantDigits: 2 });
const currencyNames = new Intl.DisplayNames('en-GB', { type: 'currency' });

function describeCurrency(code: string): string {
  return `${currencyNames.of(code)} (${code})`;
}

function describeRole({ name, isCapital, baseline }: CityInput, country: CountryInput): string {
  if (baseline.role) return baseline.role;
  if (name === country.name) return `${name} is in ${country.subregion}.`;
  return `${name} is ${isCapital ? 'the capital of' : 'a city in'} ${formatCountryName(country)}.`;
}

function describePopulation({ population }: CityInput): string {
  if (population === 0) return '';
  const size =
    population >= 1e6
      ? `${roundedFormat.format(population / 1e6)} million`
      : roundedFormat.format(population);
  return `The population is about ${size}.`;
}

/** For example "Europe/Zurich (GMT+1 in January, GMT+2 in July)". */
function describeTimeZone(timeZone: string): string {
  const year = new Date().getUTCFullYear();
  const [january, july] = [0, 6].map((month) =>
    formatInTimeZone(Date.UTC(year, month, 15), timeZone, 'O'),
  );
  const offsets = january === july ? january : `${january} in January, ${july} in July`;
  return `${timeZone.replaceAll('_', ' ')} (${offsets})`;
}

function formatLocation({ lat, lon, baseline }: CityInput, country: CountryInput): string {
  const latitude = `${Math.abs(lat).toFixed(2)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(2)}° ${lon < 0 ? 'W' : 'E'}`;
  return formatList([
    formatField('Region', escapeMarkdown(baseline.region)),
    formatField('Country', escapeMarkdown(country.name)),
    formatField('Centre', `${latitude}, ${longitude}`),
  ]);
}

function formatAirport(airport: CityAirport, distanceKm = 0): Block {
  const { name, iataCode, isClosed, hostCountryName } = airport;
  const sentences = [`About ${Math.max(distanceKm, 1)} km from the centre in a straight line.`];
  if (isClosed) sentences.unshift('Closed to passenger flights.');
  else if (distanceKm >= DISTANT_AIRPORT_KM)
    sentences.push('Plan the onward journey before you fly.');
  if (hostCountryName) {
    sentences.push(
      `It is in ${formatCountryName({ name: hostCountryName })}, so check the entry rules there too.`,
    );
  }
  return formatField(`${name} (${iataCode})`, escapeMarkdown(sentences.join(' ')));
}

function formatAirports({ name, baseline: { airports, distancesKm } }: CityInput): string {
  return joinBlocks(
    airports.every(({ isClosed }) => isClosed) &&
      `${formatBold(`No open airport is listed for ${name}.`)} Confirm your route in and out before you travel.`,
    formatTopic(
      'Airports',
      formatList(airports.map((airport) => formatAirport(airport, distancesKm[airport.iataCode]))),
    ),
  );
}

export function composeCitySections(
  city: CityInput,
  context: CountryContext,
): Record<keyof CitySections, Section> {
  const { country } = context;
  const { guide: countryGuide, drivingSide } = country.baseline;
  const { guide, koppenClass } = city.baseline;

  const createFactSection = (dataSource: string, ...blocks: Block[]): Section => ({
    text: joinBlocks(...blocks),
    provenance: createProvenance(
      guide ? `${UNVERIFIED_SOURCE}; facts from ${dataSource}` : `Compiled from ${dataSource}`,
    ),
  });
  const createAdviceSection = (...blocks: Block[]): Section => ({
    text:
      joinBlocks(...blocks) ||
      escapeMarkdown(`Our sources report nothing on this for ${city.name}.`),
    provenance: createGuideProvenance(countryGuide, guide !== undefined),
  });

  return {
    overview: createFactSection(
      'GeoNames data',
      escapeMarkdown(
        `${guide?.overview ?? describeRole(city, country)} ${describePopulation(city)}`.trim(),
      ),
      formatList([
        formatField('Time zone', describeTimeZone(city.timeZone)),
        formatField('Currency', country.currencyCode && describeCurrency(country.currencyCode)),
        formatField('Also known as', escapeMarkdown(city.aliases.join(', '))),
      ]),
    ),
    security: composeCitySecurity(city, context),
    orientation: createFactSection(
      'GeoNames data',
      guide
        ? formatTextTopic('Business districts', guide.businessDistricts)
        : escapeMarkdown(
            `Farwatch has no district guide for ${city.name}. Ask your host where to stay and which areas to avoid.`,
          ),
      formatTopic('Location', formatLocation(city, country)),
    ),
    crime: createAdviceSection(
      formatTextTopic(`In ${city.name}`, guide?.crime),
      formatTextTopic('Country-wide', countryGuide.crime),
    ),
    civilUnrest: createAdviceSection(
      formatTextTopic(`In ${city.name}`, guide?.protestSites),
      formatTextTopic('Country-wide', countryGuide.civilUnrest),
    ),
    seekingHelp: composeSeekingHelp(city, context),
    portOfEntry: createFactSection(
      'open airport data',
      formatAirports(city),
      formatTextTopic('Getting into the city', guide?.airportTransfer),
    ),
    transport: createAdviceSection(
      `Traffic drives on the **${drivingSide}**.`,
      formatTextTopic(`In ${city.name}`, guide?.transport),
      formatTextTopic('Country-wide', countryGuide.transport),
    ),
    weather: createFactSection(
      'Köppen-Geiger climate data',
      formatTextTopic('Through the year', guide?.seasons),
      formatTopic('Climate', describeClimate(koppenClass, city.lat)),
    ),
  };
}
