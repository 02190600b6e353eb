import TurndownService from 'turndown';
import { escapeMarkdown, formatLink } from '../destinations/markdown.js';
import { linkPhoneNumbers } from './phone-links.js';

interface HtmlOptions {
  /** The address of the page, against which its relative links resolve. */
  pageUrl: string;
  /** The country of numbers with no calling code. Without it, they stay text. */
  phoneCountryCode?: string;
}

/** The members of a DOM element that the rules use. The server compiles without the DOM types. */
interface HtmlElement {
  nodeName: string;
  className: string;
  textContent: string;
  parentNode: { nodeName: string } | null;
  getAttribute(name: string): string | null;
}

// Publishers' `tel:` targets can lack the plus sign or a digit, so the visible number is linked.
const LINK_PROTOCOLS = ['https:', 'mailto:'];
const REMOVED_ELEMENT =
  /^(SCRIPT|STYLE|NOSCRIPT|IMG|PICTURE|FIGURE|SVG|VIDEO|IFRAME|OBJECT|FORM|BUTTON|NAV)$/i;
// Canada's office cards, which its files also hold as data.
const REMOVED_CLASS_NAME = 'span-3 ha-office';
const NO_BREAK_SPACE = /&nbsp;|[\u00a0\u202f]/g;
// Markdown does not close emphasis at the start of a line.
const BREAK_BEFORE_END_TAGS = /(?:<br ?\/?>\s*)+((?:<\/(?:b|i|u|strong|em|span)>)+)/gi;
const ADJACENT_BOLD_MARKERS = /(?<![\\*])\*{4}(?!\*)/g;
const LIST_ELEMENT = /^[OU]L$/;
// Canada folds its subtopics, which stand below `h3` headings, into `details` elements.
const SUMMARY_HEADING_LEVEL = 4;

function getPlainText({ textContent }: HtmlElement): string {
  return textContent.replace(/\s+/g, ' ').trim();
}

function resolveLink(href: string | null, pageUrl: string): string | undefined {
  const url = href && !href.startsWith('#') && URL.parse(href, pageUrl);
  if (!url) return undefined;
  if (url.host === new URL(pageUrl).host) url.protocol = 'https:';
  return LINK_PROTOCOLS.includes(url.protocol) ? url.href : undefined;
}

function createConverter({ pageUrl, phoneCountryCode }: HtmlOptions): TurndownService {
  const converter = new TurndownService({ bulletListMarker: '-', emDelimiter: '*' });
  converter.escape = (text) => linkPhoneNumbers(text, phoneCountryCode);
  return converter
    .addRule('heading', {
      filter: ({ nodeName }: HtmlElement) => /^(H[1-6]|SUMMARY)$/.test(nodeName),
      replacement(_content, element: HtmlElement) {
        const level =
          element.nodeName === 'SUMMARY' ? SUMMARY_HEADING_LEVEL : Number(element.nodeName[1]);
        return `\n\n${'#'.repeat(level)} ${escapeMarkdown(getPlainText(element))}\n\n`;
      },
    })
    .addRule('link', {
      filter: 'a',
      replacement(content, element: HtmlElement) {
        const url = resolveLink(element.getAttribute('href'), pageUrl);
        return url && content ? formatLink(getPlainText(element), url) : content;
      },
    })
    .addRule('code', {
      // Turndown does not escape the text inside these.
      filter: ['pre', 'code'],
      replacement: (_content, element: HtmlElement) => escapeMarkdown(getPlainText(element)),
    })
    .addRule('listInsideList', {
      // Canada lists a warning's exceptions this way. Unindented, they would read as warnings.
      filter: ({ nodeName, parentNode }: HtmlElement) =>
        LIST_ELEMENT.test(nodeName) && LIST_ELEMENT.test(parentNode?.nodeName ?? ''),
      replacement: (content) => `${content.trim().replace(/^/gm, '    ')}\n`,
    })
    .addRule('removed', {
      filter: ({ nodeName, className }: HtmlElement) =>
        REMOVED_ELEMENT.test(nodeName) || className === REMOVED_CLASS_NAME,
      replacement: () => '',
    });
}

export function convertHtml(html: string, options: HtmlOptions): string {
  const normalizedHtml = html.replace(NO_BREAK_SPACE, ' ').replace(BREAK_BEFORE_END_TAGS, '$1<br>');
  const markdown = createConverter(options).turndown(normalizedHtml);
  return markdown.replace(ADJACENT_BOLD_MARKERS, '');
}
