import { BODY_FONTS, DARK_COLORS, LIGHT_COLORS, TITLE_FONTS } from './theme.js';

function formatColorVariables(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

export const PAGE_STYLE = `
:root { color-scheme: light dark; ${formatColorVariables(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${formatColorVariables(DARK_COLORS)} } }

* { box-sizing: border-box; margin: 0; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
body {
  padding: 0 16px 32px;
  background: linear-gradient(160deg, #172B63, #2563EB) top / 100% 220px no-repeat var(--background);
  color: var(--text);
  font: 1rem/1.5 ${BODY_FONTS};
  overflow-wrap: anywhere;
}
header, main { max-width: 26rem; margin: 0 auto; }
header {
  display: flex; align-items: center; gap: 12px; padding: 44px 4px 32px;
  color: #FFFFFF; font: 600 28px/1 ${TITLE_FONTS};
}
main { padding: 28px 24px; border-radius: 24px; background: var(--surface); }
h1 { margin-bottom: 8px; font: 600 1.625rem/1.2 ${TITLE_FONTS}; }
p { color: var(--secondaryText); }
p + p { margin-top: 12px; }
strong { color: var(--text); font-weight: 600; }
svg { flex: none; fill: none; stroke-linecap: round; stroke-linejoin: round; }

.icon { display: block; width: 56px; height: 56px; margin-bottom: 20px; padding: 14px; border-radius: 16px; stroke-width: 2.2; }
.success { background: var(--successContainer); stroke: var(--success); }
.warning { background: var(--warningContainer); stroke: var(--warning); }

label { display: block; margin: 24px 0 8px; font-size: 0.875rem; font-weight: 700; }
input, button { min-height: 52px; border: 0; border-radius: 14px; background: none; color: inherit; font: inherit; }
button { font-weight: 700; cursor: pointer; }
button:active, button:disabled { opacity: 0.7; }
.field { display: flex; border: 1px solid var(--outline); border-radius: 14px; }
.field:has(input:focus) { outline: 2px solid var(--primary); outline-offset: -1px; }
.field:has(input[aria-invalid='true']) { border-color: var(--error); outline-color: var(--error); }
.field input { flex: 1; min-width: 0; padding: 0 14px; outline: none; }
.field button { flex: none; padding: 0 14px; color: var(--primary); font-size: 0.875rem; }
.hint { margin-top: 8px; font-size: 0.8125rem; }
.error { color: var(--error); font-weight: 600; }
#save { width: 100%; margin: 24px 0 8px; background: var(--primary); color: var(--onPrimary); }
#save + .hint { text-align: center; }
`;
