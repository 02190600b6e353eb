import type { Duration } from 'date-fns';
import type { TaskList } from 'graphile-worker';
import { createTransport } from 'nodemailer';
import type { AppContext } from '../../context.js';
import { findUserByEmail, type UserWithOrganisation } from '../accounts/users.js';
import { getSignInDomain } from '../sso/providers.js';
import {
  buildPasswordMail,
  buildSsoMail,
  type MailContent,
  type MailKind,
} from './mail-content.js';
import { renderMail } from './mail-layout.js';
import { createResetToken } from './reset-tokens.js';

const SMTP_TIMEOUT_MS = 30_000;
const LINK_LIFETIMES: Record<MailKind, Duration> = { reset: { hours: 1 }, invitation: { days: 7 } };

/** The token is created here, at send time, so that no job payload contains it. */
async function prepareMail(
  { config, database }: AppContext,
  kind: MailKind,
  user: UserWithOrganisation,
): Promise<MailContent> {
  // A password would bypass the organisation's identity provider.
  if (user.ssoEnabled) return buildSsoMail(kind, user, await getSignInDomain(database, user));

  const lifetime = LINK_LIFETIMES[kind];
  const token = await createResetToken(database, user.id, lifetime);
  const url = `${config.PUBLIC_URL.replace(/\/$/, '')}/auth/reset?token=${token}`;
  return buildPasswordMail(kind, user, { url, lifetime });
}

export function createPasswordResetTasks(context: AppContext): TaskList {
  const { config, database } = context;
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendAccountMail({ kind, email }) {
      const user = await findUserByEmail(database, email);
      if (!user?.active) return;

      const content = await prepareMail(context, kind, user);
      await transport.sendMail({ from: config.MAIL_FROM, to: user.email, ...renderMail(content) });
    },
  };
}
