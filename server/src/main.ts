import type { Logger } from 'pino';
import { loadConfig } from './config.js';
import { connectDatabase } from './database/connection.js';
import { listPendingMigrations } from './database/migrations.js';
import { loadPushConfig } from './features/push/providers/config.js';
import { createProviderGateway } from './features/push/providers/provider-gateway.js';
import { createLogger } from './logger.js';
import { exitWithError, OperatorError } from './operator-error.js';
import { startServer } from './server.js';
import { registerShutdownHandler } from './shutdown.js';

async function checkDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const { database, pool } = connectDatabase(databaseUrl, logger);
  const pendingMigrations = await listPendingMigrations(database)
    .catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(
        `Cannot read the database at DATABASE_URL: ${error.message || error.code}`,
      );
    })
    .finally(() => pool.end());

  if (pendingMigrations.length > 0) {
    throw new OperatorError(
      `Run "npm run migrate" first. Pending migrations: ${pendingMigrations.join(', ')}`,
    );
  }
}

async function main(): Promise<void> {
  const config = loadConfig(process.env);
  const pushConfig = loadPushConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  await checkDatabase(config.DATABASE_URL, logger);

  if (!pushConfig.apns) logger.warn('iOS push is off: the APNS_* variables are not set');
  if (!pushConfig.fcm) logger.warn('Android push is off: FCM_SERVICE_ACCOUNT_FILE is not set');

  const pushGateway = createProviderGateway(pushConfig);
  const { port, metricsPort, stop } = await startServer({ config, logger, pushGateway });
  registerShutdownHandler(logger, stop);
  logger.info({ role: config.PROCESS_ROLE, port, metricsPort }, 'Server started');
}

await main().catch(exitWithError);
