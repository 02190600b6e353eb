import { io } from 'socket.io-client';
import type { AlertEvent } from '../src/http/generated/types.gen.js';

/** Connects as the app does and collects `alert` events. The socket ends with its server. */
export async function connectSocket({ url }: { url: string }, token: unknown) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  const events: AlertEvent[] = [];
  socket.on('alert', (event: AlertEvent) => events.push(event));

  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return { socket, events };
}
