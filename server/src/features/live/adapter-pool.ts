import type pg from 'pg';
import type { AppContext } from '../../context.js';
import { connectDatabase } from '../../database/connection.js';

/** One connection listens and one publishes. */
const CONNECTION_COUNT = 2;

export async function openAdapterPool({ config, logger }: AppContext): Promise<pg.Pool> {
  const { pool } = connectDatabase(config.DATABASE_URL, logger, CONNECTION_COUNT);

  // The adapter never releases a lost LISTEN connection, so database restarts would fill the pool.
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    }),
  );

  // The adapter does not report when it is ready. With an open connection, it listens at once.
  (await pool.connect()).release();
  return pool;
}
