import type { ApiError } from '../../api/errors';
import type { AppThunk } from '../../store/types';
import { authApi } from './endpoints';
import { startSession } from './session';

const { login, startSso, exchangeSsoCode } = authApi.endpoints;

/** An outcome of single sign-on that the app, not the server, detects. */
class SsoError extends Error implements ApiError {
  constructor(readonly code: 'sso_cancelled' | 'sso_failed' | 'sso_denied') {
    super(`Single sign-on ended with ${code}`);
  }
}

/** Rejects with an error for `describeError`. */
export function signInWithPassword(email: string, password: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { token } = await dispatch(login.initiate({ email, password })).unwrap();
    await dispatch(startSession(token));
  };
}

/** Rejects with an error for `describeError`. `domain` may be a whole e-mail address. */
export function signInWithSso(domain: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const { redirectUri, codeChallenge, codeVerifier, openProvider } =
      await services.ssoBrowser.createAttempt();
    const authorization = await dispatch(
      startSso.initiate({ domain, redirectUri, codeChallenge }),
    ).unwrap();

    const params = await openProvider(authorization);
    if (!params) throw new SsoError('sso_cancelled');
    const { code, state, iss, error } = params;
    if (state !== authorization.state) throw new SsoError('sso_failed');
    if (!code) throw new SsoError(error === 'access_denied' ? 'sso_denied' : 'sso_failed');

    const { token } = await dispatch(
      exchangeSsoCode.initiate({ code, state, codeVerifier, iss }),
    ).unwrap();
    await dispatch(startSession(token));
  };
}
