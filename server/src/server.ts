import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createApp, type AppOptions } from './app.js';
import type { Config } from './config.js';
import type { AppContext } from './context.js';
import { connectDatabase } from './database/connection.js';
import { startCleanup } from './features/cleanup/cleanup.js';
import { startLiveChannel } from './features/live/channel.js';
import { createMetricsApp } from './features/metrics/app.js';
import { createMetrics, type Metrics } from './features/metrics/metrics.js';
import type { PushGateway } from './features/push/gateway.js';
import { trackConnections } from './http/connections.js';
import { startWorkers } from './jobs/workers.js';
import { OperatorError } from './operator-error.js';
import { defineWorkerPools } from './worker-pools.js';

export interface ServerOptions extends AppOptions {
  config: Config;
  logger: Logger;
  pushGateway: PushGateway;
}

/** Returns the bound port, which differs from `port` when that is 0. */
async function bindServer(server: Server, host: string, port: number): Promise<number> {
  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot listen on ${host}:${port}: ${error.code}`);
  });
  return (server.address() as AddressInfo).port;
}

async function startMetricsListener({ config, logger }: AppContext, { registry }: Metrics) {
  if (config.METRICS_PORT === undefined) return undefined;
  const server = createServer(createMetricsApp(registry, logger));
  return { server, port: await bindServer(server, config.METRICS_HOST, config.METRICS_PORT) };
}

/** Starts the API, the workers or both, as PROCESS_ROLE says. A worker has no `port`. */
export async function startServer({ config, logger, pushGateway, ...appOptions }: ServerOptions) {
  const runsApi = config.PROCESS_ROLE !== 'worker';
  const runsWorkers = config.PROCESS_ROLE !== 'api';
  const connection = connectDatabase(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);
  const context: AppContext = { ...connection, config, logger, pushGateway };

  const metrics = createMetrics(context.database);
  const metricsListener = await startMetricsListener(context, metrics);

  const httpServer = createServer(runsApi ? createApp(context, appOptions) : undefined);
  const liveChannel = await startLiveChannel(context, httpServer);
  const drainConnections = trackConnections(httpServer);
  const port = runsApi ? await bindServer(httpServer, config.HOST, config.PORT) : undefined;

  const workerPools = defineWorkerPools({ ...context, liveChannel, metrics });
  const workers = runsWorkers ? startWorkers(config.DATABASE_URL, logger, workerPools) : undefined;
  const cleanup = runsWorkers ? startCleanup(context) : undefined;

  async function stopServer(): Promise<void> {
    // Jobs in progress still need the channel, the gateway and the database.
    await Promise.all([workers?.stop(), cleanup?.stop()]);
    drainConnections();
    await liveChannel.stop();
    metricsListener?.server.close();
    pushGateway.close();
    await connection.pool.end();
  }

  return { context, port, metricsPort: metricsListener?.port, stop: stopServer };
}
