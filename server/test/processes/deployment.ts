import { sql } from 'kysely';
import { inject, type TestContext } from 'vitest';
import { queryMaintenanceDatabase } from '../../dev/postgres.js';
import { connectDatabase } from '../../src/database/connection.js';
import { createLogger } from '../../src/logger.js';
import { createTemporaryDatabase } from '../database.js';
import { createTestUser } from '../factories/accounts.js';
import { insertKenyaRecipients } from '../factories/alerts.js';
import { startPushMocks } from '../push-mocks/push-mocks.js';
import { TEST_ENVIRONMENT } from '../server.js';
import { spawnServer } from './server-process.js';

/** Gives one test its own database, recipients and push mocks, and starts processes on them. */
export async function createDeployment(
  { onTestFinished }: Pick<TestContext, 'onTestFinished'>,
  outputDirectory: string,
  recipientCount: number,
) {
  const temporaryDatabase = await createTemporaryDatabase(inject('templateDatabaseName'));
  const { name, url } = temporaryDatabase;
  const { database, pool } = connectDatabase(url, createLogger('silent'));
  const { apns, fcm, ...mocks } = await startPushMocks({ delayMs: 30 });
  const environment = {
    ...TEST_ENVIRONMENT,
    ...mocks.environment,
    DATABASE_URL: url,
    DATABASE_POOL_SIZE: '4',
    LOG_LEVEL: 'info',
  };
  const processes: ReturnType<typeof spawnServer>[] = [];

  onTestFinished(async () => {
    await Promise.all(processes.map((serverProcess) => serverProcess.sendSignal('SIGKILL')));
    await mocks.stop();
    await pool.end();
    await temporaryDatabase.drop();
  });
  await insertKenyaRecipients({ database }, recipientCount);

  function spawnProcess(overrides: NodeJS.ProcessEnv = {}) {
    const serverProcess = spawnServer(outputDirectory, { ...environment, ...overrides });
    processes.push(serverProcess);
    return serverProcess;
  }

  return {
    database,
    databaseUrl: url,
    apns,
    fcm,
    spawnProcess,
    async startApi(role: 'all' | 'api') {
      const serverProcess = spawnProcess({ PROCESS_ROLE: role });
      const address = {
        database,
        url: `http://127.0.0.1:${await serverProcess.waitUntilStarted()}`,
      };
      const analyst = await createTestUser(address, { role: 'analyst' });
      return { ...serverProcess, ...address, analyst };
    },
    listPushedTokens: () =>
      [...apns.acceptedPushes, ...fcm.acceptedPushes].map((push) => push.token),
    async countAlerts(): Promise<number> {
      return (await sql`select from alerts`.execute(database)).rows.length;
    },
    /** Ends and refuses the connections to this database alone, as a stopped server would. */
    async stopDatabase(): Promise<void> {
      await queryMaintenanceDatabase(url, `alter database ${name} allow_connections false`);
      await queryMaintenanceDatabase(
        url,
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
        [name],
      );
    },
    async startDatabase(): Promise<void> {
      await queryMaintenanceDatabase(url, `alter database ${name} allow_connections true`);
    },
  };
}
