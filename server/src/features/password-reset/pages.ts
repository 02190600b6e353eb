import { MIN_PASSWORD_LENGTH } from '../auth/passwords.js';
import { escapeHtml } from './html.js';
import { FORM_SCRIPT, renderPage } from './page-layout.js';
import type { ResetResult } from './service.js';

const CHECK_ICON = `<svg class="icon success" viewBox="0 0 24 24" aria-hidden="true">
  <path d="m4 12.5 5.5 5.5L20 7"/>
</svg>`;
const CLOCK_ICON = `<svg class="icon warning" viewBox="0 0 24 24" aria-hidden="true">
  <circle cx="12" cy="12" r="10"/><path d="M12 6.5V12l3.5 2.5"/>
</svg>`;

interface FormState {
  token: string;
  email: string;
  isPasswordWeak?: boolean;
}

export function renderFormPage({ token, email, isPasswordWeak = false }: FormState): string {
  const rule = `Use ${MIN_PASSWORD_LENGTH} characters or more.`;
  const hint = isPasswordWeak
    ? `<p id="hint" class="hint error" role="alert">That password is too short. ${rule}</p>`
    : `<p id="hint" class="hint">${rule}</p>`;

  // The action is relative because PUBLIC_URL may have a path. Password managers read the
  // username field, which has no name and so is not submitted.
  return renderPage(
    'Choose a password',
    `<p>For <strong>${escapeHtml(email)}</strong></p>
    <form method="post" action="reset">
      <input type="hidden" name="token" value="${escapeHtml(token)}">
      <input hidden autocomplete="username" value="${escapeHtml(email)}">
      <label for="password">New password</label>
      <div class="field">
        <input id="password" name="password" type="password" required minlength="${MIN_PASSWORD_LENGTH}"
          autocomplete="new-password" autocapitalize="none" spellcheck="false" enterkeyhint="done"
          aria-describedby="hint" aria-invalid="${isPasswordWeak}">
        <button id="reveal" type="button" aria-label="Show password" hidden>Show</button>
      </div>
      ${hint}
      <button id="save">Save password</button>
      <p class="hint">Saving signs you out on all your devices.</p>
    </form>
    <script>${FORM_SCRIPT}</script>`,
  );
}

export function renderInvalidLinkPage(): string {
  return renderPage(
    'This link no longer works',
    `<p>It has expired or has already been used.</p>
    <p>To get a new one, open the Farwatch app and tap <strong>Forgot password</strong>.</p>`,
    CLOCK_ICON,
  );
}

function renderSuccessPage(email: string): string {
  return renderPage(
    'Password saved',
    `<p>Open the Farwatch app and sign in as <strong>${escapeHtml(email)}</strong>.</p>
    <p>Alerts reach your phone once you have signed in.</p>`,
    CHECK_ICON,
  );
}

export function renderResultPage(result: ResetResult, token: string): string {
  switch (result.status) {
    case 'password_set':
      return renderSuccessPage(result.email);
    case 'weak_password':
      return renderFormPage({ token, email: result.email, isPasswordWeak: true });
    case 'invalid_reset_token':
      return renderInvalidLinkPage();
  }
}
