import { formatField, formatList, joinBlocks } from '../markdown.js';

const TROPIC_LAT = 23.5;
const HIGHLAND_CLASS = /^(C.[bc]|ET)$/;
const HIGHLAND_DESCRIPTION =
  '**Tropical highland.** Altitude keeps days mild and nights cool all year. Bring layers, rain gear and sun protection.';

/** The first pattern that matches a Köppen-Geiger class describes it. */
const DESCRIPTIONS: [RegExp, string][] = [
  [/^Af$/, '**Tropical rainforest.** Hot and humid all year, with heavy showers in any month.'],
  [
    /^Am$/,
    '**Tropical monsoon.** Hot all year, with a very wet season that can flood roads and a short drier one.',
  ],
  [
    /^A[sw]$/,
    '**Tropical wet and dry.** Warm or hot all year, with a dry season and a rainy one that can flood roads.',
  ],
  [
    /^BWh$/,
    '**Hot desert.** Rain is rare, the sun is strong and the hottest months can be severe. Carry water.',
  ],
  [/^BWk$/, '**Cool desert.** Very dry, with wide swings of temperature between day and night.'],
  [/^BSh$/, '**Hot semi-arid.** Warm or hot and mostly dry, with a short season of rain.'],
  [/^BSk$/, '**Cool semi-arid.** Mostly dry, with warm or hot summers and cool or cold winters.'],
  [
    /^Cfa$/,
    '**Humid subtropical.** Hot, humid summers and mild or cool winters, with rain in any month.',
  ],
  [
    /^Cfb$/,
    '**Temperate.** Mild or warm summers and cool winters, with changeable weather and rain in any month.',
  ],
  [/^Cfc$/, '**Subpolar oceanic.** Short, cool summers and long, wet, windy winters.'],
  [/^Csa$/, '**Mediterranean.** Hot, dry summers and cooler, wetter winters.'],
  [/^Csb$/, '**Mild Mediterranean.** Warm, dry summers and cool, wet winters.'],
  [/^Cwa$/, '**Subtropical monsoon.** Hot summers with heavy rain, and dry, cooler winters.'],
  [/^Cwb$/, '**Subtropical highland.** Mild, rainy summers and dry winters with cold nights.'],
  [/^Dw[ab]$/, '**Continental monsoon.** Warm or hot, rainy summers and dry, freezing winters.'],
  [
    /^D[fs][ab]$/,
    '**Continental.** Warm or hot summers and cold winters, when snow and ice can delay travel.',
  ],
  [
    /^D[fsw][cd]$/,
    '**Subarctic.** Short summers and long, freezing winters that call for proper cold-weather clothing.',
  ],
  [/^ET$/, '**Tundra.** Cold and often windy all year. Weather can stop flights and boats.'],
];

export function findClimateDescription(koppenClass: string): string | undefined {
  return DESCRIPTIONS.find(([pattern]) => pattern.test(koppenClass))?.[1];
}

export function describeClimate(koppenClass: string, lat: number): string | undefined {
  const description = findClimateDescription(koppenClass);
  if (Math.abs(lat) < TROPIC_LAT) {
    return HIGHLAND_CLASS.test(koppenClass) ? HIGHLAND_DESCRIPTION : description;
  }
  const seasons = ['June to August', 'December to February'];
  const [summer, winter] = lat > 0 ? seasons : seasons.toReversed();
  return joinBlocks(
    description,
    formatList([formatField('Summer', summer), formatField('Winter', winter)]),
  );
}
