import { escapeHtml } from './html.js';
import type { MailContent } from './mail-content.js';
import { BODY_FONTS, LIGHT_COLORS, TITLE_FONTS } from './theme.js';

const { background, surface, text, secondaryText, primary, onPrimary } = LIGHT_COLORS;

// Many mail clients drop style sheets and SVG, so styles are inline and the brand is text.
const STYLES = {
  body: `margin:0;padding:24px 16px;background:${background};color:${text};font:16px/24px ${BODY_FONTS}`,
  card: `max-width:440px;margin:0 auto;padding:28px 24px;border-radius:20px;background:${surface}`,
  brand: `margin:0 0 24px;color:${primary};font:600 22px/28px ${TITLE_FONTS}`,
  heading: `margin:0 0 12px;font:600 24px/30px ${TITLE_FONTS}`,
  button: `display:block;margin:24px 0;padding:14px;border-radius:14px;background:${primary};color:${onPrimary};font-weight:700;text-align:center;text-decoration:none`,
  footer: `margin:0;color:${secondaryText};font-size:13px;line-height:18px`,
};

function renderHtml({ subject, paragraphs, action, footer }: MailContent): string {
  const button = action
    ? `<a href="${escapeHtml(action.url)}" style="${STYLES.button}">${escapeHtml(action.label)}</a>`
    : '';
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(subject)}</title>
</head>
<body style="${STYLES.body}">
  <div role="main" style="${STYLES.card}">
    <p style="${STYLES.brand}">Farwatch</p>
    <h1 style="${STYLES.heading}">${escapeHtml(subject)}</h1>
    ${paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('')}
    ${button}
    <p style="${STYLES.footer}">${escapeHtml(footer)}</p>
  </div>
</body>
</html>`;
}

function renderText({ paragraphs, action, footer }: MailContent): string {
  const actionParagraphs = action ? [`${action.label}:\n${action.url}`] : [];
  return [...paragraphs, ...actionParagraphs, footer].join('\n\n');
}

export function renderMail(content: MailContent) {
  return { subject: content.subject, text: renderText(content), html: renderHtml(content) };
}
