import { startIdentityProvider } from '../../server/dev/identity-provider.js';
import { startMailCatcher, type CaughtMail } from '../../server/dev/mail-catcher.js';
import { prepareDevDatabase } from '../../server/dev/prepare-database.js';
import { previewCors } from '../../server/dev/preview-cors.js';
import { loadConfig } from '../../server/src/config.js';
import { connectDatabase } from '../../server/src/database/connection.js';
import { createLogger } from '../../server/src/logger.js';
import { startServer } from '../../server/src/server.js';
import { createTemporaryDatabase } from '../../server/test/database.js';
import { createRecordingPushGateway } from '../../server/test/recording-push-gateway.js';
import { waitUntilIdle } from '../../server/test/wait.js';

const logger = createLogger('error');

export async function createTemplateDatabase() {
  const template = await createTemporaryDatabase();
  const connection = connectDatabase(template.url, logger);
  await prepareDevDatabase(connection);
  await connection.pool.end();
  return template;
}

/** Starts the real server on a copy of the template database. */
export async function startE2eServer(templateName: string, previewUrl: string) {
  const temporaryDatabase = await createTemporaryDatabase(templateName);
  const redirectUri = `${previewUrl}/sso.html`;
  const identityProvider = await startIdentityProvider({ redirectUris: [redirectUri] });
  const mails: CaughtMail[] = [];
  const mailCatcher = await startMailCatcher({ onMail: (mail) => mails.push(mail) });
  const pushGateway = createRecordingPushGateway();

  const config = loadConfig({
    DATABASE_URL: temporaryDatabase.url,
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: 'no-reply@farwatch.example',
    SSO_REDIRECT_URIS: redirectUri,
  });
  const { context, port, stop } = await startServer({
    config,
    logger,
    pushGateway,
    middleware: [previewCors],
  });
  const url = `http://127.0.0.1:${port}`;
  // The port is known only once the server listens.
  config.PUBLIC_URL = url;

  return {
    url,
    port,
    database: context.database,
    identityProvider,
    mails,
    pushGateway,
    waitUntilIdle: () => waitUntilIdle(context.database),
    async stop() {
      await Promise.all([stop(), identityProvider.stop(), mailCatcher.stop()]);
      await temporaryDatabase.drop();
    },
  };
}

export type E2eServer = Awaited<ReturnType<typeof startE2eServer>>;
