import type { SsoAuthorization } from '../../src/api/generated/types.gen';
import type { RedirectParams } from '../../src/services/ssoBrowser';

export const FAKE_PKCE_PAIR = { codeVerifier: 'v'.repeat(64), codeChallenge: 'c'.repeat(43) };

export function createFakeSsoBrowser() {
  // The fake API's authorization URL is already the redirect.
  const openProvider = jest.fn(
    async ({ authorizationUrl }: SsoAuthorization): Promise<RedirectParams | null> =>
      Object.fromEntries(new URL(authorizationUrl).searchParams),
  );
  return {
    openProvider,
    createAttempt: async () => ({ ...FAKE_PKCE_PAIR, redirectUri: 'farwatch://sso', openProvider }),
  };
}
