import { refresh as refreshNetInfo } from '@react-native-community/netinfo';
import { isFulfilled, isRejectedWithValue } from '@reduxjs/toolkit';
import type { StartQueryActionCreatorOptions } from '@reduxjs/toolkit/query/react';
import type { AppThunk, StartListening } from '../store/types';
import { api } from './api';
import type { QueryMeta } from './baseQuery';
import { isUnreachable } from './errors';

interface FulfilledQueryMeta {
  arg: { endpointName: string; originalArgs: unknown };
  baseQueryMeta?: QueryMeta;
}

/** Features inject their endpoints, so the type of `api.endpoints` lists none. */
const endpoints: Record<
  string,
  { initiate(args: unknown, options: StartQueryActionCreatorOptions): AppThunk }
> = api.endpoints;

export function addApiListeners(startListening: StartListening): void {
  // Revalidates each reply that was served from the phone's cache.
  startListening({
    matcher: isFulfilled,
    effect: (action, { dispatch }) => {
      const { arg, baseQueryMeta } = action.meta as FulfilledQueryMeta;
      const endpoint = baseQueryMeta?.isFromCache && endpoints[arg.endpointName];
      if (endpoint)
        dispatch(endpoint.initiate(arg.originalArgs, { forceRefetch: true, subscribe: false }));
    },
  });

  // Probes the server as soon as a request fails, so that the app notices when it is back.
  startListening({
    matcher: isRejectedWithValue,
    effect: async (action) => {
      if (isUnreachable(action.payload)) await refreshNetInfo();
    },
  });
}
