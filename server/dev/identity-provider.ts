import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type Express } from 'express';
import Provider from 'oidc-provider';
import { SIGN_IN_PAGE } from './identity-provider-page.js';

const CLIENT_ID = 'farwatch';
const CLIENT_SECRET = 'development-client-secret';
const TTL_SECONDS = 600;

interface IdentityProviderOptions {
  redirectUris: string[];
  host?: string;
  port?: number;
  /** Defaults to the loopback address, the only one where the server accepts an http issuer. */
  issuer?: string;
  /** The host name in the sign-in page's URL. A phone needs this machine's network address. */
  signInHostname?: string;
  /** The claims for a typed address, which is also the subject. */
  getClaims?: (email: string) => Record<string, unknown>;
}

function createProvider(issuer: string, options: IdentityProviderOptions): Provider {
  const { redirectUris, getClaims = (email) => ({ email, email_verified: true }) } = options;
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

  return new Provider(issuer, {
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: CLIENT_SECRET,
        application_type: 'native',
        redirect_uris: redirectUris,
      },
    ],
    claims: { email: ['email', 'email_verified'] },
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ ...getClaims(email), sub: email }),
    }),
    features: { devInteractions: { enabled: false } },
    // The default error page loads a web font.
    renderError(context, error) {
      context.body = error;
    },
    cookies: { keys: [randomUUID()] },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    ttl: {
      AccessToken: TTL_SECONDS,
      Grant: TTL_SECONDS,
      IdToken: TTL_SECONDS,
      Interaction: TTL_SECONDS,
      Session: TTL_SECONDS,
    },
  });
}

/** Changes the authorization endpoint in the discovery document. The issuer stays as it is. */
function setSignInHostname(provider: Provider, hostname: string): void {
  provider.use(async (context, next) => {
    await next();
    if (context.path !== '/.well-known/openid-configuration') return;

    const metadata = context.body as { authorization_endpoint: string };
    const url = new URL(metadata.authorization_endpoint);
    url.hostname = hostname;
    metadata.authorization_endpoint = url.href;
  });
}

function createProviderApp(provider: Provider): Express {
  const app = express();
  app.get('/interaction/:uid', (_request, response) => {
    response.send(SIGN_IN_PAGE);
  });
  app.post('/interaction/:uid', express.urlencoded(), async (request, response) => {
    const { email: accountId } = request.body as { email: string };
    const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
    grant.addOIDCScope('openid email');
    await provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  });
  app.use(provider.callback());
  return app;
}

/** Starts an OpenID Connect provider that signs in any e-mail address without a password. */
export async function startIdentityProvider(options: IdentityProviderOptions) {
  const { host = '127.0.0.1', port = 0, signInHostname } = options;
  const httpServer = createServer();
  await once(httpServer.listen(port, host), 'listening');

  const issuer = options.issuer ?? `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  const provider = createProvider(issuer, options);
  if (signInHostname) setSignInHostname(provider, signInHostname);
  httpServer.on('request', createProviderApp(provider));

  return {
    issuer,
    clientId: CLIENT_ID,
    clientSecret: CLIENT_SECRET,
    stop: async () => {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
