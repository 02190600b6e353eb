import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import {
  MAX_PAYLOAD_BYTE_COUNT,
  startProviderMock,
  type MockOptions,
  type MockRequest,
  type MockResponse,
} from './provider-mock.js';

export const APNS_IDENTIFIERS = {
  APNS_KEY_ID: 'KEY0000001',
  APNS_TEAM_ID: 'TEAM000001',
  APNS_TOPIC: 'com.example.farwatch',
};

const TOKEN_LIFETIME_SECONDS = 3600;
const MAX_COLLAPSE_ID_BYTE_COUNT = 64;
const AUTHENTICATED_STREAM_COUNT = 1000;

export function buildApnsError(status: number, reason: string, timestamp?: number): MockResponse {
  return { status, body: { reason, timestamp } };
}

function checkNotification({ headers, body }: MockRequest) {
  const token = /^\/3\/device\/([^/]+)$/.exec(headers[':path'] ?? '')?.[1];
  if (headers[':method'] !== 'POST') return buildApnsError(405, 'MethodNotAllowed');
  if (!token) return buildApnsError(404, 'BadPath');
  if (!/^[0-9a-f]+$/i.test(token)) return buildApnsError(400, 'BadDeviceToken');
  if (headers['apns-topic'] !== APNS_IDENTIFIERS.APNS_TOPIC) return buildApnsError(400, 'BadTopic');
  if (headers['apns-push-type'] !== 'alert') return buildApnsError(400, 'InvalidPushType');
  if (!['1', '5', '10'].includes(String(headers['apns-priority'] ?? 10))) {
    return buildApnsError(400, 'BadPriority');
  }
  if (!/^\d+$/.test(String(headers['apns-expiration'] ?? 0))) {
    return buildApnsError(400, 'BadExpirationDate');
  }
  if (Buffer.byteLength(String(headers['apns-collapse-id'] ?? '')) > MAX_COLLAPSE_ID_BYTE_COUNT) {
    return buildApnsError(400, 'BadCollapseId');
  }
  if (Buffer.byteLength(body) > MAX_PAYLOAD_BYTE_COUNT) {
    return buildApnsError(413, 'PayloadTooLarge');
  }
  return { token, headers, payload: JSON.parse(body) as unknown };
}

export async function startApnsMock(options: MockOptions) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  // Verifying every request's signature would make the mock the slowest part of a fan-out.
  const issueTimeByToken = new Map<string, number | undefined>();
  const authenticatedSessions = new WeakSet<object>();

  async function verifyIssueTime(jwt: string): Promise<number | undefined> {
    const claims = { algorithms: ['ES256'], issuer: APNS_IDENTIFIERS.APNS_TEAM_ID };
    const verified = await jwtVerify(jwt, publicKey, claims).catch(() => undefined);
    const isKnownKey = verified?.protectedHeader.kid === APNS_IDENTIFIERS.APNS_KEY_ID;
    return isKnownKey ? verified.payload.iat : undefined;
  }

  async function checkRequest(request: MockRequest) {
    const { headers, session } = request;
    const jwt = /^bearer (.+)$/.exec(headers.authorization ?? '')?.[1];
    if (!jwt) return buildApnsError(403, 'MissingProviderToken');
    if (!issueTimeByToken.has(jwt)) issueTimeByToken.set(jwt, await verifyIssueTime(jwt));
    const issueTime = issueTimeByToken.get(jwt);
    if (!issueTime) return buildApnsError(403, 'InvalidProviderToken');
    if (Date.now() / 1000 > issueTime + TOKEN_LIFETIME_SECONDS) {
      return buildApnsError(403, 'ExpiredProviderToken');
    }

    if (session && !authenticatedSessions.has(session)) {
      authenticatedSessions.add(session);
      session.settings({ maxConcurrentStreams: AUTHENTICATED_STREAM_COUNT });
    }
    return checkNotification(request);
  }

  const mock = await startProviderMock({ ...options, maxConcurrentStreams: 1, checkRequest });
  return { ...mock, privateKeyPem: privateKey.export({ type: 'pkcs8', format: 'pem' }) };
}
