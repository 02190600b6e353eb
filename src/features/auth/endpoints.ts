import { api } from '../../api/api';
import type {
  Credentials,
  PasswordResetRequest,
  Session,
  SsoAuthorization,
  SsoExchange,
  StartSsoData,
} from '../../api/generated/types.gen';
import { vSession, vSsoAuthorization } from '../../api/generated/valibot.gen';

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    login: build.mutation<Session, Credentials>({
      query: (credentials) => ({
        method: 'POST',
        url: '/auth/login',
        data: credentials,
        schema: vSession,
      }),
    }),
    requestPasswordReset: build.mutation<null, PasswordResetRequest>({
      query: (resetRequest) => ({ method: 'POST', url: '/auth/forgot', data: resetRequest }),
    }),
    // A mutation although it is a GET: each reply carries a single-use state.
    startSso: build.mutation<SsoAuthorization, StartSsoData['query']>({
      query: (params) => ({ url: '/auth/sso', params, schema: vSsoAuthorization }),
    }),
    exchangeSsoCode: build.mutation<Session, SsoExchange>({
      query: (exchange) => ({
        method: 'POST',
        url: '/auth/sso/exchange',
        data: exchange,
        schema: vSession,
      }),
    }),
  }),
});

export const { useRequestPasswordResetMutation } = authApi;
