import { expect, it, onTestFinished, vi } from 'vitest';
import { escapeMarkdown, formatDate, formatLink, formatPhoneLink } from './markdown.js';

it.each([
  ['[a](https://example.com)', '\\[a\\](https://example.com)'],
  ['<b>*a*</b>', '\\<b\\>\\*a\\*\\</b\\>'],
  ['# 4 Main Street', '\\# 4 Main Street'],
  ['1. Bezirk', '1\\. Bezirk'],
  ['- annex', '\\- annex'],
  ['&copy; A & B', '\\&copy; A & B'],
])('keeps %s as text', (text, expectedMarkdown) => {
  expect(escapeMarkdown(text)).toBe(expectedMarkdown);
});

it('keeps a bracket or space in a URL inside its link', () => {
  expect(formatLink('Map', 'https://example.com/a) b')).toBe('[Map](https://example.com/a\\)%20b)');
});

it('groups the digits of an international number', () => {
  expect(formatPhoneLink('+442079460000')).toBe('[+44 20 7946 0000](tel:+442079460000)');
});

it('keeps the leading zeros of an emergency number', () => {
  expect(formatPhoneLink('000')).toBe('[000](tel:000)');
});

it('keeps the day of a midnight UTC time on a server west of Greenwich', () => {
  vi.stubEnv('TZ', 'America/New_York');
  onTestFinished(() => void vi.unstubAllEnvs());

  expect(formatDate('2026-06-12T00:00:00.000Z')).toBe('12 Jun 2026');
});
