import type { AdvisoryText, StoredAdvisory } from '../../../database/tables/destinations.js';
import type { CountrySections } from '../../../http/generated/types.gen.js';
import { formatCountryName } from '../country-name.js';
import { formatGovernments, GOVERNMENTS } from '../governments.js';
import {
  escapeMarkdown,
  formatDate,
  formatLink,
  formatList,
  formatTopic,
  joinBlocks,
} from '../markdown.js';
import { createProvenance, UNVERIFIED_SOURCE } from '../provenance.js';
import type { CountryContext } from '../types.js';
import { composeEmbassyContacts, composeWardenMessages } from './contacts.js';
import { composeGovernmentAdvice } from './government-advice.js';
import type { Section } from './section.js';
import { composeCountrySecurity } from './security.js';
import { composeVaccination } from './vaccination.js';

function composeEtiquette({ country }: CountryContext): Section {
  const { business, social } = country.baseline.guide.etiquette;
  const text = joinBlocks(
    formatTopic('In business', formatList(business.map(escapeMarkdown))),
    formatTopic('In daily life', formatList(social.map(escapeMarkdown))),
  );
  return {
    text:
      text ||
      escapeMarkdown(`There are no local customs to report for ${formatCountryName(country)}.`),
    provenance: createProvenance(UNVERIFIED_SOURCE),
  };
}

function formatAttribution(
  { government, publishedAt, url }: AdvisoryText,
  advisories: StoredAdvisory[],
): string {
  const { publisher, attribution } = GOVERNMENTS[government];
  const isOutdated = advisories.some(
    (advisory) => advisory.government === government && advisory.publishedAt > publishedAt,
  );
  const date = isOutdated ? `${formatDate(publishedAt)} (since updated)` : formatDate(publishedAt);
  return `${formatLink(publisher, url)}, ${date}. ${attribution}`;
}

function appendImportedText(
  section: Section,
  key: keyof CountrySections,
  { texts, advisories }: CountryContext,
): Section {
  // Text that was written for another level would contradict the government's current one.
  const currentTexts = texts.filter(
    (text) =>
      text.content.sections[key] &&
      advisories.some(
        ({ government, score }) => government === text.government && score === text.score,
      ),
  );
  if (currentTexts.length === 0) return section;

  const names = formatGovernments(
    currentTexts.map(({ government }) => government),
    'adjective',
  );
  return {
    text: joinBlocks(
      section.text,
      ...currentTexts.map(({ content }) => content.sections[key]),
      formatTopic(
        'Sources and licences',
        formatList(currentTexts.map((text) => formatAttribution(text, advisories))),
      ),
    ),
    provenance: createProvenance(
      `${section.provenance.source}, followed by official ${names} text`,
      currentTexts.map(({ publishedAt }) => publishedAt),
      'import',
    ),
  };
}

export function composeCountrySections(
  context: CountryContext,
): Record<keyof CountrySections, Section> {
  return {
    security: appendImportedText(composeCountrySecurity(context), 'security', context),
    govAdvice: appendImportedText(composeGovernmentAdvice(context), 'govAdvice', context),
    wardenMessages: composeWardenMessages(context),
    embassyContacts: appendImportedText(
      composeEmbassyContacts(context),
      'embassyContacts',
      context,
    ),
    etiquette: appendImportedText(composeEtiquette(context), 'etiquette', context),
    vaccination: appendImportedText(composeVaccination(context), 'vaccination', context),
  };
}
