import {
  connect,
  constants,
  type ClientHttp2Session,
  type IncomingHttpHeaders,
  type OutgoingHttpHeaders,
} from 'node:http2';

export interface Http2Response {
  status: number;
  headers: IncomingHttpHeaders;
  body: string;
}

export const REQUEST_TIMEOUT_MS = 10_000;
const CONNECTION_COUNT = 4;
const MAX_RESEND_COUNT = 3;
/** Stops a firewall from silently dropping a connection that is idle between incidents. */
const KEEP_ALIVE_DELAY_MS = 30_000;

/** The server did not process the request, so it is safe to send again at once. */
class RefusedStreamError extends Error {}
class RequestTimeoutError extends Error {}

function sendRequest(session: ClientHttp2Session, headers: OutgoingHttpHeaders, body: string) {
  return new Promise<Http2Response>((resolve, reject) => {
    const stream = session.request(headers);
    let response: Http2Response | undefined;
    let streamError: Error | undefined;

    const timer = setTimeout(() => {
      reject(new RequestTimeoutError(`No response within ${REQUEST_TIMEOUT_MS} ms`));
      stream.close(constants.NGHTTP2_CANCEL);
    }, REQUEST_TIMEOUT_MS);

    stream.on('response', (responseHeaders) => {
      response = { status: Number(responseHeaders[':status']), headers: responseHeaders, body: '' };
    });
    stream.setEncoding('utf8').on('data', (chunk: string) => {
      if (response) response.body += chunk;
    });
    stream.on('error', (error: Error) => (streamError = error));
    stream.on('close', () => {
      clearTimeout(timer);
      if (response) resolve(response);
      else if (stream.rstCode === constants.NGHTTP2_REFUSED_STREAM) {
        reject(new RefusedStreamError('The server refused the stream'));
      } else reject(streamError ?? new Error('The stream closed with no response'));
    });
    stream.end(body);
  });
}

/** Spreads POST requests over a few long-lived connections. An `http:` origin uses h2c. */
export function createHttp2Client(origin: string) {
  const currentSessions = new Map<number, ClientHttp2Session>();
  let requestCount = 0;

  function getSession(index: number): ClientHttp2Session {
    const current = currentSessions.get(index);
    if (current && !current.closed && !current.destroyed) return current;

    // APNs allows one stream until it has seen a valid token. SETTINGS then raises the limit.
    const session = connect(origin, { peerMaxConcurrentStreams: 1 });
    session.once('connect', (_session, socket) => socket.setKeepAlive(true, KEEP_ALIVE_DELAY_MS));
    // Each open stream receives the error too.
    session.on('error', () => {});
    currentSessions.set(index, session);
    return session;
  }

  /**
   * Replaces every session, since a network fault affects them all and a retry must not time out on
   * each in turn. They are destroyed once their other requests have settled.
   */
  function discardSessions(): void {
    for (const session of currentSessions.values()) {
      setTimeout(() => session.destroy(), REQUEST_TIMEOUT_MS).unref();
    }
    currentSessions.clear();
  }

  return {
    async post(path: string, headers: OutgoingHttpHeaders, json: object): Promise<Http2Response> {
      const index = requestCount++ % CONNECTION_COUNT;
      const allHeaders = {
        ':method': 'POST',
        ':path': path,
        'content-type': 'application/json',
        ...headers,
      };

      for (let resendCount = 0; ; resendCount++) {
        const session = getSession(index);
        try {
          return await sendRequest(session, allHeaders, JSON.stringify(json));
        } catch (error) {
          const isCurrent = currentSessions.get(index) === session;
          if (error instanceof RequestTimeoutError && isCurrent) discardSessions();
          const shouldResend =
            error instanceof RefusedStreamError && resendCount < MAX_RESEND_COUNT;
          if (!shouldResend) throw error;
        }
      }
    },
    close(): void {
      for (const session of currentSessions.values()) session.destroy();
    },
  };
}
