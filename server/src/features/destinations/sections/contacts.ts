import type { Mission } from '../../../database/tables/destinations.js';
import type { Government, Provenance } from '../../../http/generated/types.gen.js';
import { formatCountryName } from '../country-name.js';
import { formatGovernments, GOVERNMENT_IDS, GOVERNMENTS } from '../governments.js';
import {
  escapeMarkdown,
  formatBold,
  formatField,
  formatLink,
  formatList,
  formatPhoneLink,
  formatTopic,
  joinBlocks,
} from '../markdown.js';
import { createProvenance, extractDate } from '../provenance.js';
import type { CityInput, CountryContext } from '../types.js';
import type { Section } from './section.js';

// For most of its missions, the UK lists only this number in London.
const UK_HELPLINE = '+442070085000';
// An imported phone value with no valid number in it stays as the publisher wrote it.
const E164_NUMBER = /^\+\d+$/;
// An imported office may spell its city without accents.
const cityNameCollator = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

interface MissionList {
  government: Government;
  missions: Mission[];
  date: string;
}

/** Each government's missions, from the newer of the baseline and its imported page. */
function listMissions({ country, texts }: CountryContext): MissionList[] {
  return GOVERNMENT_IDS.map((government) => {
    const date = country.baseline.missionSourceDates[government];
    const text = texts.find((candidate) => candidate.government === government);
    if (text?.content.missions.length && extractDate(text.publishedAt) > date) {
      return { government, missions: text.content.missions, date: text.publishedAt };
    }
    const missions = country.baseline.missions.filter(
      (mission) => mission.government === government,
    );
    return { government, missions, date };
  }).filter(({ missions }) => missions.length > 0);
}

function createContactProvenance(lists: MissionList[]): Provenance {
  const governments = lists.map(({ government }) => government);
  const names = formatGovernments(
    lists.length > 0 ? governments : [...GOVERNMENT_IDS],
    'adjective',
  );
  // The oldest list decides how far the numbers can be trusted.
  const oldestDates = lists
    .map(({ date }) => date)
    .sort()
    .slice(0, 1);
  return createProvenance(`Compiled from ${names} government listings`, oldestDates);
}

function formatMissionName({ name, city, hostCountryName }: Mission): string {
  return hostCountryName ? `${name}, ${city} (${hostCountryName})` : `${name}, ${city}`;
}

function formatMission(mission: Mission, distanceKm?: number): string {
  const { address, phones, email, url } = mission;
  const phoneLinks = phones.map((phone) =>
    E164_NUMBER.test(phone) ? formatPhoneLink(phone) : escapeMarkdown(phone),
  );
  return joinBlocks(
    formatBold(formatMissionName(mission)),
    formatList([
      escapeMarkdown(address),
      Boolean(distanceKm) && `About ${distanceKm} km away`,
      ...phoneLinks,
      mission.government === 'uk' &&
        formatField('24-hour line in London', formatPhoneLink(UK_HELPLINE)),
      email && formatLink(email, `mailto:${email}`),
      url && formatLink(phones.length > 0 ? 'Website' : 'Contact page', url),
    ]),
  );
}

function formatNoMissionNotice({ country, parent }: CountryContext): string {
  const notice = `No Canadian, UK or US mission is listed for ${formatCountryName(country)}.`;
  const advice = parent
    ? `For consular help, contact your embassy in ${formatCountryName(parent.country)}.`
    : 'Ask your foreign ministry which mission covers it before you travel.';
  return escapeMarkdown(`${notice} ${advice}`);
}

function formatEmergencyNumbers({ country }: CountryContext): string {
  const items = country.baseline.guide.emergencyNumbers.map(({ service, number }) =>
    formatField(service, formatPhoneLink(number)),
  );
  return formatTopic(
    'Emergency numbers',
    formatList(items) ||
      'Our sources list no emergency number. Agree an emergency contact with your host or employer before you travel.',
  );
}

export function composeEmbassyContacts(context: CountryContext): Section {
  const lists = listMissions(context);
  const topics = lists.map(({ government, missions }) =>
    formatTopic(GOVERNMENTS[government].name, ...missions.map((mission) => formatMission(mission))),
  );
  return {
    text: joinBlocks(...topics) || formatNoMissionNotice(context),
    provenance: createContactProvenance(lists),
  };
}

export function composeWardenMessages(context: CountryContext): Section {
  const links = listMissions(context)
    .flatMap(({ missions }) => missions.find(({ url }) => url) ?? [])
    .map((mission) => formatLink(formatMissionName(mission), mission.url));
  const text = joinBlocks(
    escapeMarkdown(
      `Farwatch analysts have posted no warden message for ${formatCountryName(context.country)}.`,
    ),
    'Warden messages are the security notices that embassies send to their citizens. An embassy may have issued one that is not shown here.',
    formatTopic('Check with your embassy', formatList(links)),
  );
  return { text, provenance: createProvenance('No analyst entry yet') };
}

export function composeSeekingHelp(city: CityInput, context: CountryContext): Section {
  const distances = Object.entries(city.baseline.distancesKm);
  const getDistanceKm = (mission: Mission) =>
    distances.find(([name]) => cityNameCollator.compare(name, mission.city) === 0)?.[1];
  const getSortKey = (mission: Mission) => getDistanceKm(mission) ?? Number.MAX_VALUE;

  const lists = listMissions(context);
  const nearestMissions = lists.flatMap(({ missions }) =>
    missions
      .filter(({ name }) => !name.includes('no consular services'))
      .sort((first, second) => getSortKey(first) - getSortKey(second))
      .filter((mission, index) => index === 0 || getDistanceKm(mission) === 0),
  );
  const formatMissions = (isLocal: boolean) =>
    nearestMissions
      .filter((mission) => (getDistanceKm(mission) === 0) === isLocal)
      .map((mission) => formatMission(mission, getDistanceKm(mission)));

  const text = joinBlocks(
    formatEmergencyNumbers(context),
    formatTopic(`Consular help in ${city.name}`, ...formatMissions(true)),
    formatTopic('Consular help elsewhere', ...formatMissions(false)),
    formatTopic('Consular help', lists.length === 0 && formatNoMissionNotice(context)),
  );
  return { text, provenance: createContactProvenance(lists) };
}
