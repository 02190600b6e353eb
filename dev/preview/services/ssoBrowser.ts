import { AuthRequest } from 'expo-auth-session';
import type { RedirectParams, SsoBrowser } from '../../../src/services/ssoBrowser';

const POPUP_POLL_INTERVAL_MS = 250;

/** sso.html posts its query string to this window. */
function waitForRedirect(popup: Window): Promise<RedirectParams | null> {
  return new Promise((resolve) => {
    function handleMessage({ source, origin, data }: MessageEvent<string>) {
      if (source !== popup || origin !== location.origin) return;
      resolve(Object.fromEntries(new URLSearchParams(data)));
      popup.close();
    }

    window.addEventListener('message', handleMessage);
    const timer = setInterval(() => {
      if (!popup.closed) return;
      clearInterval(timer);
      window.removeEventListener('message', handleMessage);
      resolve(null);
    }, POPUP_POLL_INTERVAL_MS);
  });
}

export const ssoBrowser: SsoBrowser = {
  async createAttempt() {
    const request = new AuthRequest({ clientId: '', redirectUri: `${location.origin}/sso.html` });
    await request.getAuthRequestConfigAsync();
    const { redirectUri, codeVerifier = '', codeChallenge = '' } = request;

    return {
      redirectUri,
      codeVerifier,
      codeChallenge,
      async openProvider({ authorizationUrl }) {
        const popup = window.open(authorizationUrl, '_blank', 'width=420,height=720');
        if (!popup) throw new Error('The browser blocked the single sign-on popup');
        return waitForRedirect(popup);
      },
    };
  },
};
