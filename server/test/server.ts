import { sql } from 'kysely';
import supertest from 'supertest';
import { afterAll, beforeEach, inject, onTestFinished } from 'vitest';
import { startMailCatcher } from '../dev/mail-catcher.js';
import { loadConfig } from '../src/config.js';
import type { Database } from '../src/database/connection.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/server.js';
import { createTemporaryDatabase } from './database.js';
import { createRecordingPushGateway } from './recording-push-gateway.js';
import { waitUntilIdle } from './wait.js';

export const TEST_ENVIRONMENT = {
  PORT: '0',
  PUBLIC_URL: 'https://farwatch.example',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Farwatch <no-reply@farwatch.example>',
  LOG_LEVEL: 'error',
};

async function deleteTestData(database: Database): Promise<void> {
  await sql`delete from graphile_worker._private_jobs where locked_at is null`.execute(database);
  await waitUntilIdle(database);
  await sql`
    delete from graphile_worker._private_jobs;
    delete from push_deliveries;
    delete from incidents;
    delete from users;
    delete from organisations;
    delete from rate_limits`.execute(database);
}

/**
 * Starts the API and workers with their own database for one test file. Call it at the top level.
 * Before each test, everything but the destinations is deleted.
 */
export async function startTestServer(environment: NodeJS.ProcessEnv = {}) {
  const temporaryDatabase = await createTemporaryDatabase(inject('templateDatabaseName'));
  const mailSink = await startMailCatcher({ onMail() {} });
  const config = loadConfig({
    ...TEST_ENVIRONMENT,
    SMTP_URL: mailSink.url,
    DATABASE_URL: temporaryDatabase.url,
    ...environment,
  });
  const pushGateway = createRecordingPushGateway();
  const logger = createLogger(config.LOG_LEVEL);
  const server = await startServer({ config, logger, pushGateway, validateResponses: true });
  const url = `http://127.0.0.1:${server.port}`;

  beforeEach(async () => {
    await deleteTestData(server.context.database);
    pushGateway.reset();
  });
  afterAll(async () => {
    await server.stop();
    await mailSink.stop();
    await temporaryDatabase.drop();
  });

  return {
    ...server.context,
    pushGateway,
    url,
    api: supertest(url),
    metricsPort: server.metricsPort,
    waitUntilIdle: () => waitUntilIdle(server.context.database),
    /** Starts a separate worker on the same database, until the end of the current test. */
    async startWorker() {
      const workerConfig = { ...config, PROCESS_ROLE: 'worker' } as const;
      const worker = await startServer({ config: workerConfig, logger, pushGateway });
      onTestFinished(worker.stop);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
