import type { Duration } from 'date-fns';
import { formatDuration } from 'date-fns/formatDuration';

export type MailKind = 'reset' | 'invitation';

export interface MailContent {
  subject: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  footer: string;
}

interface Recipient {
  email: string;
  organisationName: string;
}

const RESET_FOOTER = 'If you did not ask for this, ignore this e-mail. Nothing has changed.';

function describeInvitation({ organisationName }: Recipient): string {
  return `${organisationName} has given you a Farwatch account, for destination risk advice and incident alerts when you travel.`;
}

export function buildPasswordMail(
  kind: MailKind,
  recipient: Recipient,
  link: { url: string; lifetime: Duration },
): MailContent {
  const validity = `The link works once and expires in ${formatDuration(link.lifetime)}.`;
  if (kind === 'reset') {
    return {
      subject: 'Reset your Farwatch password',
      paragraphs: [`We received a request to reset the password for ${recipient.email}.`, validity],
      action: { label: 'Choose a new password', url: link.url },
      footer: RESET_FOOTER,
    };
  }
  return {
    subject: 'Welcome to Farwatch',
    paragraphs: [
      describeInvitation(recipient),
      `Choose a password, then sign in to the app as ${recipient.email}. ${validity}`,
    ],
    action: { label: 'Choose a password', url: link.url },
    footer: 'If the link has expired, tap “Forgot password” in the app to get a new one.',
  };
}

export function buildSsoMail(kind: MailKind, recipient: Recipient, domain: string): MailContent {
  const instructions = `Open the Farwatch app, tap “Single sign-on” and enter ${domain}.`;
  if (kind === 'reset') {
    return {
      subject: 'Sign in to Farwatch with single sign-on',
      paragraphs: [
        `${recipient.organisationName} uses single sign-on, so you sign in with your work account. Your IT team can reset its password.`,
        instructions,
      ],
      footer: RESET_FOOTER,
    };
  }
  return {
    subject: 'Welcome to Farwatch',
    paragraphs: [describeInvitation(recipient), instructions],
    footer: 'You sign in with your work account, so you need no new password.',
  };
}
