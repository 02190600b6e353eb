import { api } from '../../api/api';
import type { Credentials, Session } from '../../api/generated/types.gen';
import { vSession } from '../../api/generated/valibot.gen';

export const { useLoginMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    login: build.mutation<Session, Credentials>({
      query: (credentials) => ({
        method: 'POST',
        url: '/auth/login',
        data: credentials,
        schema: vSession,
      }),
    }),
  }),
});
