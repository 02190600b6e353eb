import { api } from '../../api/api';
import type { Account, AccountPatch } from '../../api/generated/types.gen';
import { vAccount } from '../../api/generated/valibot.gen';

export const { useGetAccountQuery, useUpdateAccountMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query<Account, void>({
      query: () => ({ url: '/me', schema: vAccount, cache: 'permanent' }),
      providesTags: ['Account'],
    }),
    updateAccount: build.mutation<Account, AccountPatch>({
      query: (patch) => ({ method: 'PATCH', url: '/me', data: patch, schema: vAccount }),
      invalidatesTags: ['Account'],
    }),
  }),
});
