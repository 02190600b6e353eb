import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createApp, type AppOptions } from './app.js';
import type { Config } from './config.js';
import type { AppContext } from './context.js';
import { connectDatabase } from './database/connection.js';
import type { PushGateway } from './features/push/gateway.js';

export interface ServerOptions extends AppOptions {
  config: Config;
  logger: Logger;
  pushGateway: PushGateway;
}

export async function startServer({ config, logger, pushGateway, ...appOptions }: ServerOptions) {
  const connection = connectDatabase(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);
  const context: AppContext = { ...connection, config, logger, pushGateway };
  const httpServer = createServer(createApp(context, appOptions));
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');

  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await once(httpServer.close(), 'close');
      pushGateway.close();
      await connection.pool.end();
    },
  };
}
