import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import { sql } from 'kysely';
import { Server, type DefaultEventsMap } from 'socket.io';
import type { AppContext } from '../../context.js';
import type { Database } from '../../database/connection.js';
import { ApiError } from '../../http/errors.js';
import type { AlertEvent } from '../../http/generated/types.gen.js';
import { startPeriodicTask } from '../../jobs/periodic-task.js';
import { findLiveSession, selectLiveSessions } from '../auth/sessions.js';
import { openAdapterPool } from './adapter-pool.js';

interface ServerEvents {
  alert(event: AlertEvent): void;
}

interface SocketData {
  sessionId: string;
  userId: string;
}

type SocketServer = Server<DefaultEventsMap, ServerEvents, DefaultEventsMap, SocketData>;

export interface LiveChannel {
  /** Reaches the users' sockets on every server process. */
  emitAlert(userIds: string[], event: AlertEvent): void;
  /** Closes the sockets and then the HTTP server, waiting for its requests in progress. */
  stop(): Promise<void>;
}

const SESSION_CHECK_INTERVAL_MS = 3000;
/** A client sends nothing but its handshake. */
const MAX_MESSAGE_BYTE_COUNT = 4096;

async function authenticateToken(database: Database, token: unknown): Promise<SocketData> {
  const session = typeof token === 'string' && (await findLiveSession(database, token));
  if (!session) throw new ApiError('unauthenticated');
  if (!session.subscriptionActive) throw new ApiError('subscription_inactive');
  return { sessionId: session.id, userId: session.userId };
}

async function disconnectInvalidSessions(io: SocketServer, database: Database): Promise<void> {
  const sockets = [...io.sockets.sockets.values()];
  if (sockets.length === 0) return;

  const sessionIds = sockets.map((socket) => socket.data.sessionId);
  const validSessions = await selectLiveSessions(database)
    .select('sessions.id')
    .where('sessions.id', '=', sql<string>`any(${sessionIds})`)
    .where('organisations.subscriptionActive', '=', true)
    .execute();
  const validSessionIds = new Set(validSessions.map((session) => session.id));
  for (const socket of sockets) {
    if (!validSessionIds.has(socket.data.sessionId)) socket.disconnect(true);
  }
}

/** Serves Socket.IO on `httpServer`. Emitting also works if that server does not listen. */
export async function startLiveChannel(
  context: AppContext,
  httpServer: HttpServer,
): Promise<LiveChannel> {
  const { database, logger } = context;
  const adapterPool = await openAdapterPool(context);
  const io: SocketServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTE_COUNT,
    adapter: createAdapter(adapterPool, {
      errorHandler: (error) => logger.warn({ err: error }, 'Socket.IO adapter failed'),
    }),
  });

  io.use((socket, next) => {
    authenticateToken(database, socket.handshake.auth.token).then(
      (data) => {
        socket.data = data;
        next();
      },
      (error: unknown) => {
        if (error instanceof ApiError) return next(error);
        logger.error({ err: error }, 'Socket handshake failed');
        next(new ApiError('internal_error'));
      },
    );
  });
  io.on('connection', (socket) => socket.join(socket.data.userId));

  const sessionCheck = startPeriodicTask(
    { name: 'socket session check', intervalMs: SESSION_CHECK_INTERVAL_MS, logger },
    () => disconnectInvalidSessions(io, database),
  );

  return {
    emitAlert(userIds, event) {
      // With no rooms, Socket.IO would emit to everyone.
      if (userIds.length > 0) io.to(userIds).emit('alert', event);
    },
    async stop() {
      await sessionCheck.stop();
      await io.close();
      await adapterPool.end();
    },
  };
}
