import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { json, type RequestHandler } from 'express';
import { Server as SocketServer } from 'socket.io';
import type { AlertEvent, Health } from '../../src/api/generated/types.gen';
import { getUser, handleError } from './http';
import { createAuthRouter } from './routes/auth';
import { createDestinationRouter } from './routes/destinations';
import { createIncidentRouter } from './routes/incidents';
import { createProfileRouter } from './routes/profiles';
import { createPublishingRouter } from './routes/publishing';
import { createUserRouter } from './routes/user';
import type { FakeState } from './state';

interface FakeApiOptions {
  host?: string;
  port?: number;
  /** Runs after the body is parsed and before the routes. */
  middleware: RequestHandler[];
}

export async function startFakeApi(
  state: FakeState,
  { host = '127.0.0.1', port = 0, middleware }: FakeApiOptions,
) {
  const app = express();
  const httpServer = createServer(app);
  const socketServer = new SocketServer(httpServer, { serveClient: false });
  const emitAlert = (event: AlertEvent) => socketServer.emit('alert', event);

  app.use(json(), ...middleware);
  app.get('/health', (_request, response) => {
    response.json({ status: 'ok' } satisfies Health);
  });
  app.use(createAuthRouter(state));
  app.use((request, _response, next) => {
    getUser(state, request);
    next();
  });
  app.use(
    createUserRouter(state),
    createProfileRouter(state),
    createDestinationRouter(state),
    createIncidentRouter(state),
    createPublishingRouter(state, emitAlert),
    handleError,
  );

  await once(httpServer.listen(port, host), 'listening');
  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    socketServer,
    emitAlert,
    async stop() {
      await Promise.all([socketServer.close(), httpServer.closeAllConnections()]);
    },
  };
}
