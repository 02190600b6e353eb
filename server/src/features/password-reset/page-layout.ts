import { hash } from 'node:crypto';
import { contentSecurityPolicy } from 'helmet';
import { PAGE_STYLE } from './page-style.js';

const BRAND_MARK = `<svg width="48" height="48" viewBox="0 0 48 48" aria-hidden="true">
  <rect width="48" height="48" rx="13" fill="#2563EB"/>
  <circle cx="24" cy="24" r="3.2" fill="#FFFFFF"/>
  <g stroke="#FFFFFF" stroke-width="3">
    <path d="M11.9 16.5a14 14 0 0 1 24.2 0" opacity="0.5"/>
    <path d="M17.1 19.5a8 8 0 0 1 13.8 0M9 37.5q15-10 30 0"/>
  </g>
</svg>`;

/**
 * Adds the Show button, and disables Save on submit because a second request would find the link
 * used. The form also works without the script.
 */
export const FORM_SCRIPT = `
const form = document.querySelector('form');
const { password, reveal, save } = form.elements;
reveal.hidden = false;
reveal.addEventListener('click', () => {
  const isMasked = password.type === 'password';
  password.type = isMasked ? 'text' : 'password';
  reveal.textContent = isMasked ? 'Hide' : 'Show';
  reveal.ariaLabel = reveal.textContent + ' password';
});
form.addEventListener('submit', () => (save.disabled = true));
window.addEventListener('pageshow', () => (save.disabled = false));
`;

function formatHashSource(content: string): string {
  return `'sha256-${hash('sha256', content, 'base64')}'`;
}

/** Helmet's defaults include upgrade-insecure-requests, which breaks the form on an http PUBLIC_URL. */
export const setPageSecurityPolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: [formatHashSource(PAGE_STYLE)],
    scriptSrc: [formatHashSource(FORM_SCRIPT)],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

export function renderPage(title: string, contentHtml: string, iconHtml = ''): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>${title} · Farwatch</title>
  <style>${PAGE_STYLE}</style>
</head>
<body>
  <header>${BRAND_MARK}Farwatch</header>
  <main>${iconHtml}<h1>${title}</h1>${contentHtml}</main>
</body>
</html>`;
}
