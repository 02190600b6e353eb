import { loadConfig } from '../src/config.js';
import { connectDatabase } from '../src/database/connection.js';
import { createLogger } from '../src/logger.js';
import { exitWithError } from '../src/operator-error.js';
import { startServer } from '../src/server.js';
import { registerShutdownHandler } from '../src/shutdown.js';
import { seedDemoData } from './demo/seed.js';
import { startIdentityProvider } from './identity-provider.js';
import { createLoggingPushGateway } from './logging-push-gateway.js';
import { startMailCatcher } from './mail-catcher.js';
import { loadDevDatabaseUrl } from './postgres.js';
import { createDatabaseIfMissing, prepareDevDatabase } from './prepare-database.js';
import { previewCors } from './preview-cors.js';

async function main(): Promise<void> {
  const databaseUrl = loadDevDatabaseUrl();
  const mailCatcher = await startMailCatcher({
    onMail: ({ recipient, subject, link, text }) =>
      console.log(`\nMail to ${recipient}: ${subject}\n${link ?? text}\n`),
  });
  const config = loadConfig({
    LOG_LEVEL: 'warn',
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 4000}`,
    ...process.env,
    DATABASE_URL: databaseUrl,
    PROCESS_ROLE: 'all',
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: 'Farwatch <no-reply@farwatch.example>',
  });
  const logger = createLogger(config.LOG_LEVEL);

  await createDatabaseIfMissing(databaseUrl);
  const connection = connectDatabase(databaseUrl, logger);
  await prepareDevDatabase(connection);
  await connection.pool.end();

  const server = await startServer({
    config,
    logger,
    pushGateway: createLoggingPushGateway(createLogger('info')),
    middleware: [previewCors],
  });
  registerShutdownHandler(logger, server.stop);

  const identityProvider = await startIdentityProvider({
    host: config.HOST,
    port: config.PORT + 1,
    signInHostname: new URL(config.PUBLIC_URL).hostname,
    redirectUris: config.SSO_REDIRECT_URIS,
  });
  await seedDemoData(server.context.database, identityProvider);
  console.log(`Farwatch API: ${config.PUBLIC_URL}`);
}

await main().catch(exitWithError);
