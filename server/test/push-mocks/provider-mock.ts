import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type Http2Session,
  type ServerHttp2Stream,
} from 'node:http2';
import type { AddressInfo, Server } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

export interface MockRequest {
  headers: IncomingHttpHeaders;
  body: string;
  session?: Http2Session;
}

export interface MockResponse {
  status: number;
  headers?: Record<string, string>;
  body?: object;
}

/** A request that follows the provider's rules. */
interface MockPush {
  token: string;
  headers: IncomingHttpHeaders;
  payload: unknown;
}

/** An error response, no response, a stream closed with no response, or a GOAWAY that refuses it. */
type MockFault = MockResponse | 'hang' | 'close' | 'goaway';

export interface MockOptions {
  /** The time before each response. */
  delayMs?: number;
}

interface ProviderRules extends MockOptions {
  maxConcurrentStreams: number;
  successBody?: object;
  checkRequest(request: MockRequest): Promise<MockPush | MockResponse> | MockPush | MockResponse;
}

export const MAX_PAYLOAD_BYTE_COUNT = 4096;

export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

function sendResponse(stream: ServerHttp2Stream, { status, headers, body }: MockResponse): void {
  stream.respond({ ':status': status, ...headers });
  stream.end(JSON.stringify(body));
}

/** Starts the cleartext HTTP/2 server under the APNs and FCM mocks. */
export async function startProviderMock(rules: ProviderRules) {
  const server = createServer({ settings: { maxConcurrentStreams: rules.maxConcurrentStreams } });
  const sessions = new Set<Http2Session>();
  let unresponsiveSessions = new Set<Http2Session | undefined>();
  const acceptedPushes: (MockPush & { acceptedAt: Date })[] = [];
  let selectFault: ((push: MockPush) => MockFault | undefined) | undefined;

  async function handleStream(stream: ServerHttp2Stream, headers: IncomingHttpHeaders) {
    const { session, id = 0 } = stream;
    const checked = await rules.checkRequest({ headers, body: await readText(stream), session });
    if (rules.delayMs) await sleep(rules.delayMs);
    if (stream.closed || unresponsiveSessions.has(session)) return;
    if ('status' in checked) return sendResponse(stream, checked);

    const fault = selectFault?.(checked);
    if (fault === 'hang') return;
    if (fault === 'close') return stream.close();
    // Client stream ids are odd, so the stream before this one is the last to be processed.
    if (fault === 'goaway') return session?.goaway(0, id - 2);
    if (fault) return sendResponse(stream, fault);

    acceptedPushes.push({ ...checked, acceptedAt: new Date() });
    sendResponse(stream, { status: 200, body: rules.successBody });
  }

  server.on('session', (session) => {
    sessions.add(session);
    session.once('close', () => sessions.delete(session));
  });
  server.on('stream', (stream, headers) => {
    // A client that times out or is killed resets its streams.
    stream.on('error', () => {});
    handleStream(stream, headers).catch((error: Error) => stream.destroy(error));
  });

  return {
    url: await listenOnLoopback(server),
    acceptedPushes,
    /** Sets the function that decides which valid requests fail. With no argument, none does. */
    setFaultSelector(selector?: typeof selectFault): void {
      selectFault = selector;
    },
    failNextRequest(fault: MockFault): void {
      const faults = [fault];
      selectFault = () => faults.pop();
    },
    /** Stops answering on the connections that are open now. New connections work. */
    hangOpenConnections(): void {
      unresponsiveSessions = new Set(sessions);
    },
    async stop(): Promise<void> {
      for (const session of sessions) session.destroy();
      await once(server.close(), 'close');
    },
  };
}
