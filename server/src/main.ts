import { runWithConnection } from './admin/database.js';
import { loadConfig } from './config.js';
import { assertDatabaseMigrated } from './database/migrations.js';
import { loadPushConfig } from './features/push/providers/config.js';
import { createProviderGateway } from './features/push/providers/provider-gateway.js';
import { createLogger } from './logger.js';
import { exitWithError } from './operator-error.js';
import { startServer } from './server.js';
import { registerShutdownHandler } from './shutdown.js';

async function main(): Promise<void> {
  const config = loadConfig(process.env);
  const pushConfig = loadPushConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  await runWithConnection(({ database }) => assertDatabaseMigrated(database));

  if (!pushConfig.apns) logger.warn('iOS push is off: the APNS_* variables are not set');
  if (!pushConfig.fcm) logger.warn('Android push is off: FCM_SERVICE_ACCOUNT_FILE is not set');

  const pushGateway = createProviderGateway(pushConfig);
  const { port, metricsPort, stop } = await startServer({ config, logger, pushGateway });
  registerShutdownHandler(logger, stop);
  logger.info({ role: config.PROCESS_ROLE, port, metricsPort }, 'Server started');
}

await main().catch(exitWithError);
