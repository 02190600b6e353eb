import { createHash } from 'node:crypto';
import { AuthRequest } from 'expo-auth-session';
import { ssoBrowser } from './ssoBrowser';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare' },
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm: string, text: string, options: { encoding: string }) =>
      crypto.createHash(algorithm).update(text).digest(options.encoding),
  };
});

const AUTHORIZATION = { authorizationUrl: 'https://login.example.org/auth?a=1', state: 'state-1' };
const promptAsync = jest.spyOn(AuthRequest.prototype, 'promptAsync');

function redirectTo(url: string): void {
  promptAsync.mockImplementation(async function (this: AuthRequest) {
    return this.parseReturnUrl(url);
  });
}

it("redirects to the app's scheme in a native build", async () => {
  expect((await ssoBrowser.createAttempt()).redirectUri).toBe('farwatch://sso');
});

it('derives the S256 challenge from the verifier', async () => {
  const { codeVerifier, codeChallenge } = await ssoBrowser.createAttempt();

  expect(codeChallenge).toBe(createHash('sha256').update(codeVerifier).digest('base64url'));
});

it('gives each attempt its own verifier', async () => {
  const firstAttempt = await ssoBrowser.createAttempt();
  const secondAttempt = await ssoBrowser.createAttempt();

  expect(secondAttempt.codeVerifier).not.toBe(firstAttempt.codeVerifier);
});

it("opens the server's URL unchanged", async () => {
  promptAsync.mockResolvedValue({ type: 'cancel' });
  const attempt = await ssoBrowser.createAttempt();

  await attempt.openProvider(AUTHORIZATION);

  expect(promptAsync).toHaveBeenLastCalledWith({}, { url: AUTHORIZATION.authorizationUrl });
});

it.each<Record<string, string>>([
  { code: 'code-1', state: 'state-1', iss: 'https://login.example.org' },
  { error: 'access_denied', state: 'state-1' },
])("returns the redirect's parameters %j", async (params) => {
  redirectTo(`farwatch://sso?${new URLSearchParams(params)}`);
  const attempt = await ssoBrowser.createAttempt();

  expect(await attempt.openProvider(AUTHORIZATION)).toEqual(params);
});

it.each(['cancel', 'dismiss'] as const)('returns null on %s', async (type) => {
  promptAsync.mockResolvedValue({ type });
  const attempt = await ssoBrowser.createAttempt();

  expect(await attempt.openProvider(AUTHORIZATION)).toBeNull();
});
