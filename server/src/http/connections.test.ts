import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { trackConnections } from './connections.js';

async function openConnection() {
  const server = createServer();
  const drainConnections = trackConnections(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const client = connect((server.address() as AddressInfo).port, '127.0.0.1');
  const [serverSocket] = await once(server, 'connection');
  onTestFinished(() => {
    client.destroy();
    server.close();
  });
  return { server, client, serverSocket, drainConnections };
}

it('ends a connection that has sent nothing', async () => {
  const { serverSocket, drainConnections } = await openConnection();

  drainConnections();

  expect(serverSocket.destroyed).toBe(true);
});

it('ends an upgraded connection', async () => {
  const { server, client, serverSocket, drainConnections } = await openConnection();
  client.write('GET / HTTP/1.1\r\nHost: a\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n');
  await once(server, 'upgrade');

  drainConnections();

  expect(serverSocket.destroyed).toBe(true);
});

it('keeps a connection whose request is in progress', async () => {
  const { server, client, serverSocket, drainConnections } = await openConnection();
  client.write('GET / HTTP/1.1\r\nHost: a\r\n\r\n');
  await once(server, 'request');

  drainConnections();

  expect(serverSocket.destroyed).toBe(false);
});
