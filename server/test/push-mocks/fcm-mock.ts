import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import * as v from 'valibot';
import {
  listenOnLoopback,
  MAX_PAYLOAD_BYTE_COUNT,
  startProviderMock,
  type MockOptions,
  type MockRequest,
  type MockResponse,
} from './provider-mock.js';

const PROJECT_ID = 'farwatch-test';
const CLIENT_EMAIL = 'push@farwatch-test.example';
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

const optionalText = v.optional(v.string());
const requestSchema = v.pipe(
  v.string(),
  v.maxBytes(MAX_PAYLOAD_BYTE_COUNT),
  v.parseJson(),
  v.strictObject({
    message: v.strictObject({
      token: v.string(),
      data: v.optional(v.record(v.string(), v.string())),
      android: v.strictObject({
        priority: v.picklist(['NORMAL', 'HIGH']),
        ttl: v.pipe(v.string(), v.regex(/^\d+s$/)),
        notification: v.strictObject({
          title: optionalText,
          body: optionalText,
          channel_id: optionalText,
          tag: optionalText,
        }),
      }),
    }),
  }),
);

export function buildFcmError(status: number, errorCode?: string): MockResponse {
  const detail = { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode };
  return { status, body: { error: { code: status, details: errorCode && [detail] } } };
}

async function isValidGrant(request: IncomingMessage, tokenUri: string): Promise<boolean> {
  const form = new URLSearchParams(await readText(request));
  const { payload } = await jwtVerify(form.get('assertion') ?? '', publicKey, {
    algorithms: ['RS256'],
    issuer: CLIENT_EMAIL,
    audience: tokenUri,
    requiredClaims: ['iat', 'exp'],
  });
  return (
    form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
    payload.scope === 'https://www.googleapis.com/auth/firebase.messaging'
  );
}

/** Starts the messaging endpoint, and the OAuth endpoint that issues its access tokens. */
export async function startFcmMock(options: MockOptions) {
  const accessTokens = new Set<string>();
  const oauthServer = createServer((request, response) => {
    const refuseGrant = () => response.writeHead(400).end('{"error":"invalid_grant"}');
    isValidGrant(request, tokenUri).then((isValid) => {
      if (!isValid) return refuseGrant();
      const accessToken = randomUUID();
      accessTokens.add(accessToken);
      return response.end(JSON.stringify({ access_token: accessToken, expires_in: 3600 }));
    }, refuseGrant);
  });
  const tokenUri: string = `${await listenOnLoopback(oauthServer)}/token`;

  function checkRequest({ headers, body }: MockRequest) {
    const route = `${headers[':method']} ${headers[':path']}`;
    if (route !== `POST /v1/projects/${PROJECT_ID}/messages:send`) return buildFcmError(404);
    const accessToken = /^Bearer (.+)$/.exec(headers.authorization ?? '')?.[1];
    if (!accessToken || !accessTokens.has(accessToken)) return buildFcmError(401);
    const parsed = v.safeParse(requestSchema, body);
    if (!parsed.success) return buildFcmError(400, 'INVALID_ARGUMENT');
    return { token: parsed.output.message.token, headers, payload: parsed.output };
  }

  const successBody = { name: `projects/${PROJECT_ID}/messages/1` };
  const mock = await startProviderMock({
    ...options,
    maxConcurrentStreams: 100,
    successBody,
    checkRequest,
  });

  return {
    ...mock,
    /** The valid access tokens. Deleting one revokes it. */
    accessTokens,
    serviceAccount: {
      type: 'service_account',
      project_id: PROJECT_ID,
      client_email: CLIENT_EMAIL,
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      token_uri: tokenUri,
    },
    async stop(): Promise<void> {
      oauthServer.close();
      await mock.stop();
    },
  };
}
