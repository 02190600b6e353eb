import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from 'openid-client';
import supertest from 'supertest';
import type { SsoAuthorization, StartSsoData } from '../src/http/generated/types.gen.js';
import type { TestServer } from './server.js';

type ApiServer = Pick<TestServer, 'api'>;

export const REDIRECT_URI = 'farwatch://sso';
const codeVerifier = randomPKCECodeVerifier();
const codeChallenge = await calculatePKCECodeChallenge(codeVerifier);

export function requestAuthorization(
  { api }: ApiServer,
  query: Partial<StartSsoData['query']> = {},
) {
  return api
    .get('/auth/sso')
    .query({ domain: 'example.com', redirectUri: REDIRECT_URI, codeChallenge, ...query });
}

/** Acts as the browser on the development identity provider. Returns the URL that the app receives. */
async function submitSignInPage(authorizationUrl: string, email: string): Promise<URL> {
  const { origin, pathname, search } = new URL(authorizationUrl);
  const browser = supertest.agent(origin);
  const getLocation = (response: supertest.Response) =>
    new URL(response.get('Location') ?? '', origin);

  const pageUrl = getLocation(await browser.get(pathname + search));
  const resumeUrl = getLocation(await browser.post(pageUrl.pathname).type('form').send({ email }));
  return getLocation(await browser.get(resumeUrl.pathname));
}

/** Signs in at the identity provider and returns the body for POST /auth/sso/exchange. */
export async function authorizeUser(server: ApiServer, email: string, redirectUri = REDIRECT_URI) {
  const response = await requestAuthorization(server, { redirectUri }).expect(200);
  const { authorizationUrl } = response.body as SsoAuthorization;
  const { searchParams } = await submitSignInPage(authorizationUrl, email);
  const { code, state, iss } = Object.fromEntries(searchParams);
  return { code, state, iss, codeVerifier };
}

export function postExchange({ api }: ApiServer, exchange: object) {
  return api.post('/auth/sso/exchange').send(exchange);
}

export async function signInWithSso(server: ApiServer, email: string) {
  return postExchange(server, await authorizeUser(server, email));
}
