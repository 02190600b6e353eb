import type { Server } from 'node:http';
import type { Duplex } from 'node:stream';

/**
 * Returns a function that ends every connection but lets requests in progress finish. On its own,
 * `server.close()` waits for a connection that has sent nothing, for the WebSocket of a phone that
 * has lost its signal, and for a proxy's busy keep-alive connection.
 */
export function trackConnections(server: Server): () => void {
  const socketsWithoutRequest = new Set<Duplex>();
  server.on('connection', (socket) => {
    socketsWithoutRequest.add(socket);
    socket.once('close', () => socketsWithoutRequest.delete(socket));
  });
  server.on('request', ({ socket }) => socketsWithoutRequest.delete(socket));
  server.on('upgrade', (_request, socket) => socketsWithoutRequest.add(socket));

  return function drainConnections() {
    server.prependListener('request', (_request, response) => {
      response.setHeader('Connection', 'close');
    });
    server.on('connection', (socket) => socket.destroy());
    for (const socket of socketsWithoutRequest) socket.destroy();
  };
}
