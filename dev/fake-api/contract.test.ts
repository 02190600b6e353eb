import { readFileSync } from 'node:fs';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';
import { parse as parseYaml } from 'yaml';
import demoAccounts from '../demo-data/accounts.json';
import { buildDemoState } from './demoState';
import { startFakeApi } from './server';

const openApiText = readFileSync('server/openapi.yaml', 'utf8');
/** GET and POST /auth/reset are the real server's web page, which the app never calls. */
const WEB_PAGE_OPERATION_COUNT = 2;

const state = buildDemoState();
const user = state.users[0]!;
const draft = state.incidents.find(({ status }) => status === 'draft')!;
const point = { lat: -1.29, lon: 36.82 };
const incident = { ...point, title: 'Fire', advice: 'Leave.', threatLevel: 4, countryCode: 'KE' };
const criteria = { areaType: 'country', countryCode: 'KE', minThreat: 3 };
const time = '2027-03-14T00:00:00Z';
const pkceValue = 'a'.repeat(43);

const requests: [method: string, path: string, body: object | null][] = [
  ['GET', '/health', null],
  ['POST', '/auth/login', { email: user.account.user.email, password: demoAccounts.password }],
  ['POST', '/auth/logout', null],
  ['POST', '/auth/forgot', { email: 'traveller@example.com' }],
  ['GET', `/auth/sso?domain=example.org&redirectUri=app&codeChallenge=${pkceValue}`, null],
  ['POST', '/auth/sso/exchange', { code: 'sso@example.org', state: 's', codeVerifier: pkceValue }],
  ['GET', '/me', null],
  ['PATCH', '/me', { pushEnabled: false }],
  ['GET', '/countries', null],
  ['GET', '/countries/KE', null],
  ['GET', '/cities', null],
  ['GET', `/cities/${state.cities[0]!.id}`, null],
  ['PATCH', '/content', { countryCode: 'KE', revision: 1, riskLevel: 4 }],
  ['GET', '/content/reviews', null],
  ['PUT', '/location', { ...point, capturedAt: time }],
  ['GET', '/incidents?window=7d', null],
  ['POST', '/incidents', { ...incident, facts: 'A tank is burning.', occurredAt: time }],
  ['GET', '/incidents/nearby', null],
  ['POST', '/incidents/preview', incident],
  ['GET', `/incidents/${draft.id}`, null],
  ['PATCH', `/incidents/${draft.id}`, { revision: 1, title: 'Earthquake' }],
  ['GET', `/incidents/${draft.id}/delivery`, null],
  ['DELETE', `/incidents/${draft.id}`, null],
  ['GET', '/analyst/incidents?state=live', null],
  ['POST', '/analyst/point-lookup', point],
  ['GET', '/profiles', null],
  ['POST', '/profiles', { name: 'Kenya', ...criteria }],
  ['POST', '/profiles/preview', criteria],
  ['PATCH', `/profiles/${user.profiles[0]!.id}`, { enabled: false }],
  ['DELETE', `/profiles/${user.profiles[0]!.id}`, null],
  ['GET', '/alerts', null],
  ['POST', `/alerts/${user.alerts[0]!.id}/read`, { revision: 1 }],
  ['DELETE', '/location', null],
  ['PUT', '/push-token', { token: 'device', platform: 'ios' }],
  ['POST', '/push-test', null],
  ['DELETE', '/push-token', null],
  ['GET', '/trips', null],
];

let api: Awaited<ReturnType<typeof startFakeApi>>;

beforeAll(async () => {
  const middleware = createOpenApiValidator({
    apiSpec: parseYaml(openApiText),
    validateResponses: true,
  });
  api = await startFakeApi(state, { middleware });
});
afterAll(() => api.stop());

it('has a request for every operation that the app can call', () => {
  const operationCount = openApiText.match(/operationId:/g)!.length;

  expect(requests).toHaveLength(operationCount - WEB_PAGE_OPERATION_COUNT);
});

it.each(requests)('answers %s %s as openapi.yaml describes', async (method, path, body) => {
  state.userByToken.set('token', user);

  const response = await fetch(api.url + path, {
    method,
    headers: { Authorization: 'Bearer token', ...(body && { 'Content-Type': 'application/json' }) },
    body: body && JSON.stringify(body),
  });

  const errorText = response.ok ? null : await response.text();
  expect(errorText).toBeNull();
});
