import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import type { SsoBrowser } from '../ssoBrowser';

export const ssoBrowser: SsoBrowser = {
  async createAttempt() {
    const redirectUri = makeRedirectUri({ native: 'farwatch://sso', path: 'sso' });
    // The server builds the provider's URL, so this request needs no client ID or endpoint.
    const request = new AuthRequest({ clientId: '', redirectUri });
    const { codeChallenge } = await request.getAuthRequestConfigAsync();
    const { codeVerifier } = request;
    if (!codeChallenge || !codeVerifier) throw new Error('AuthRequest created no PKCE pair');

    return {
      redirectUri,
      codeVerifier,
      codeChallenge,
      async openProvider({ authorizationUrl, state }) {
        request.state = state;
        const result = await request.promptAsync({}, { url: authorizationUrl });
        return 'params' in result ? result.params : null;
      },
    };
  },
};
