import { formatInTimeZone } from 'date-fns-tz';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Markdown, or a falsy value for a part that is left out. */
export type Block = string | false | null | undefined;

const INLINE_SYNTAX = /[\\`*_[\]<>~|]|&(?=#?\w+;)|!$/g;
const LINE_START_SYNTAX = /(?<=^ *)(?:[#=]|[+-](?=[\s-]|$))|(?<=^ *\d+)[.)](?=\s)/gm;

export function escapeMarkdown(text: string): string {
  return text.replace(INLINE_SYNTAX, '\\$&').replace(LINE_START_SYNTAX, '\\$&');
}

export function joinBlocks(...blocks: Block[]): string {
  return blocks.filter(Boolean).join('\n\n');
}

/** A `##` heading above `blocks`, or nothing if they are all left out. */
export function formatTopic(heading: string, ...blocks: Block[]): string {
  const body = joinBlocks(...blocks);
  return body && `## ${escapeMarkdown(heading)}\n\n${body}`;
}

export function formatTextTopic(heading: string, text = ''): string {
  return formatTopic(heading, escapeMarkdown(text));
}

export function formatList(items: Block[]): string {
  return items.flatMap((item) => (item ? `- ${item}` : [])).join('\n');
}

export function formatBold(text: string): string {
  return `**${escapeMarkdown(text)}**`;
}

export function formatField(label: string, value: Block): Block {
  return value && `${formatBold(`${label}:`)} ${value}`;
}

export function formatLink(text: string, url: string): string {
  const destination = url.replace(/[\s<>\\]/g, encodeURIComponent).replace(/[()]/g, '\\$&');
  return `[${escapeMarkdown(text)}](${destination})`;
}

/** `number` is international, or as dialled inside its country. */
export function formatPhoneLink(number: string): string {
  const text = parsePhoneNumberFromString(number)?.formatInternational() ?? number;
  return formatLink(text, `tel:${text.replace(/[^+\d]/g, '')}`);
}

/** Formats in UTC, because a US advisory's date is midnight UTC. */
export function formatDate(timestamp: string): string {
  return formatInTimeZone(new Date(timestamp), 'UTC', 'd MMM yyyy');
}
