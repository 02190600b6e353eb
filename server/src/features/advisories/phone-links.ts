import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js/max';
import { escapeMarkdown, formatLink } from '../destinations/markdown.js';

interface PhoneMatch {
  number: string;
  startsAt: number;
  endsAt: number;
}

// libphonenumber-js does not know short codes such as 112, so the words around them identify them.
const SHORT_CODE_PREFIX = /\b(?:dial|call|telephone:?|(?:police|ambulance|fire\w*|assistance):)\s/;
const SHORT_CODE_SUFFIX = /\s*(?:$|[()]|[.,;](?!\d)|(?:and|for|from|if|in|or|to)\b)/;
const SHORT_CODE = new RegExp(
  `(?<=${SHORT_CODE_PREFIX.source})\\d{2,4}(?=${SHORT_CODE_SUFFIX.source})`,
  'gi',
);

/** Finds international numbers, and national ones of `countryCode`. */
export function findPhoneNumbers(text: string, countryCode = ''): PhoneMatch[] {
  const defaultCountry = isSupportedCountry(countryCode) ? countryCode : undefined;
  return findPhoneNumbersInText(text, { defaultCountry }).map((match) => ({
    ...match,
    number: match.number.number,
  }));
}

function findShortCodes(text: string): PhoneMatch[] {
  return [...text.matchAll(SHORT_CODE)].map((match) => ({
    number: match[0],
    startsAt: match.index,
    endsAt: match.index + match[0].length,
  }));
}

/** Converts plain text to Markdown in which phone numbers are `tel:` links. */
export function linkPhoneNumbers(text: string, countryCode?: string): string {
  // Most text has no digit, and a libphonenumber-js matcher is slow to build.
  if (!/\d/.test(text)) return escapeMarkdown(text);

  const matches = [...findPhoneNumbers(text, countryCode), ...findShortCodes(text)];
  matches.sort((first, second) => first.startsAt - second.startsAt);

  let markdown = '';
  let offset = 0;
  for (const { number, startsAt, endsAt } of matches) {
    if (startsAt < offset) continue;
    markdown += escapeMarkdown(text.slice(offset, startsAt));
    markdown += formatLink(text.slice(startsAt, endsAt), `tel:${number}`);
    offset = endsAt;
  }
  return markdown + escapeMarkdown(text.slice(offset));
}
