import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { DatabaseConnection } from './database/connection.js';
import type { LiveChannel } from './features/live/channel.js';
import type { Metrics } from './features/metrics/metrics.js';
import type { PushGateway } from './features/push/gateway.js';

/** The dependencies of routes and jobs. */
export interface AppContext extends DatabaseConnection {
  config: Config;
  logger: Logger;
  pushGateway: PushGateway;
}

/** The further dependencies of the alert pipeline's jobs. */
export interface WorkerContext extends AppContext {
  liveChannel: LiveChannel;
  metrics: Metrics;
}
