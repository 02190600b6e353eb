import type { IconName } from '../../components/Icon';

export interface Statement {
  icon: IconName;
  title: string;
  text: string;
}

export const LOCATION_STATEMENTS: Statement[] = [
  {
    icon: 'map-marker-outline',
    title: 'Only while the app is open',
    text: 'With your permission, Farwatch sends your position at most every 15 minutes, rounded to about 100 metres, to find incidents near you.',
  },
  {
    icon: 'eye-off-outline',
    title: 'No history',
    text: 'The server keeps only your latest position, and analysts never see it. Your organisation’s device tracking platform, if it has one, is a separate service.',
  },
  {
    icon: 'delete-outline',
    title: 'Yours to remove',
    text: 'Sign out, or turn off location access and open Farwatch again. The server then deletes the position that this phone sent.',
  },
];

export const GUIDE_STATEMENTS: Statement[] = [
  {
    icon: 'robot-outline',
    title: 'Model-written to begin with',
    text: 'An AI model wrote the first text of each page, taking its safety facts from government advice. Etiquette and city details are general guidance that nobody has verified.',
  },
  {
    icon: 'account-check-outline',
    title: 'Kept current by analysts',
    text: 'Analysts edit and confirm sections, and governments’ own text is added as it is imported. The line under each section gives its source and date.',
  },
];

export const LEVEL_INTRODUCTION =
  'A country takes its level from the strictest advice of Canada, the UK and the US.';

export const LEVEL_RULES = [
  { level: 1, text: 'Normal precautions' },
  { level: 2, text: 'Increased caution, or a warning for part of the country' },
  { level: 3, text: 'Increased caution and a warning for part of the country' },
  { level: 4, text: 'Avoid non-essential travel' },
  { level: 5, text: 'Avoid all travel' },
];

export const LEVEL_EXCEPTIONS =
  'A city follows its country, unless a regional warning raises it. A territory with no advice of its own follows the state that administers it. An analyst can set any level, and the page then says so.';

export const DATA_CREDITS = [
  {
    name: 'Global Affairs Canada',
    description:
      'Travel and health advice, and missions. Contains information licensed under the Open Government Licence – Canada.',
    url: 'https://open.canada.ca/en/open-government-licence-canada',
  },
  {
    name: 'UK Foreign, Commonwealth & Development Office',
    description:
      'Travel advice, emergency numbers and missions. Contains public sector information licensed under the Open Government Licence v3.0.',
    url: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
  },
  {
    name: 'US Department of State',
    description: 'Travel advisories and missions. Public domain.',
    url: 'https://travel.state.gov/',
  },
  { name: 'GeoNames', description: 'Cities, adapted. CC BY.', url: 'https://www.geonames.org/' },
  {
    name: 'SimpleMaps',
    description: 'Cities, adapted. CC BY.',
    url: 'https://simplemaps.com/data/world-cities',
  },
  {
    name: 'Open Travel Data',
    description: 'Airports, adapted. CC BY.',
    url: 'https://github.com/opentraveldata/opentraveldata',
  },
  {
    name: 'airport-data-js',
    description: 'Airports, adapted. CC BY.',
    url: 'https://github.com/aashishvanand/airport-data-js',
  },
  {
    name: 'koppen-climate-lookup',
    description: 'Köppen-Geiger climate classes.',
    url: 'https://github.com/andreigec/koppen-climate-lookup',
  },
  {
    name: 'world-countries',
    description: 'Country names and regions, adapted. ODbL.',
    url: 'https://github.com/mledoze/countries',
  },
  {
    name: 'countries-list',
    description: 'Currencies. MIT licence.',
    url: 'https://github.com/annexare/Countries',
  },
  {
    name: 'Natural Earth',
    description: 'The globe’s coastlines. Public domain.',
    url: 'https://www.naturalearthdata.com/',
  },
];
