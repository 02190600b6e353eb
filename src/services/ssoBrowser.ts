import type { SsoAuthorization } from '../api/generated/types.gen';

export type RedirectParams = Record<string, string | undefined>;

/** One single sign-on attempt, with its own PKCE pair. */
interface SsoAttempt {
  redirectUri: string;
  codeVerifier: string;
  codeChallenge: string;
  /** Resolves to the redirect's unchecked query parameters, or null if the user closed the page. */
  openProvider(authorization: SsoAuthorization): Promise<RedirectParams | null>;
}

export interface SsoBrowser {
  createAttempt(): Promise<SsoAttempt>;
}
