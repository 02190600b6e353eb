import type { BaseQueryFn, QueryReturnValue } from '@reduxjs/toolkit/query/react';
import { selectToken, sessionRejected } from '../store/session';
import type { AppDispatch, AppThunk } from '../store/types';
import { replyOpened, type CachePolicy } from './cacheIndex';
import type { ApiRequest } from './client';
import type { ApiError } from './errors';
import { readCachedReply, storeReply } from './replyCache';

interface EndpointRequest extends ApiRequest {
  /** Keeps the reply on the phone under `url`, which must then include any query string. */
  cache?: CachePolicy;
}

export interface QueryMeta {
  isFromCache: boolean;
}

type QueryResult = QueryReturnValue<unknown, ApiError, QueryMeta>;

function runRequest(
  { cache, ...request }: EndpointRequest,
  queryCacheKey = '',
): AppThunk<Promise<QueryResult>> {
  return async (dispatch, getState, { apiClient }) => {
    const token = selectToken(getState());
    const cachedReply = cache && (await readCachedReply(request));
    const isFirstLoad = getState().api.queries[queryCacheKey]?.data === undefined;
    if (cachedReply && isFirstLoad) {
      dispatch(replyOpened({ url: request.url, time: new Date().toISOString() }));
      return { data: cachedReply.data, meta: { isFromCache: true } };
    }

    const result = await apiClient.sendRequest(request, token, cachedReply);
    // A late reply to an earlier session must neither end the current one nor refill the cache.
    const isCurrentSession = token !== null && token === selectToken(getState());
    if ('error' in result) {
      const { code } = result.error;
      if (isCurrentSession && (code === 'unauthenticated' || code === 'subscription_inactive')) {
        dispatch(sessionRejected(result.error));
      }
      return result;
    }
    if (cache && isCurrentSession) await dispatch(storeReply(request.url, cache, result));
    return { data: result.data };
  };
}

/** A cached query first resolves from the phone's copy; listeners.ts then refetches it. */
export const baseQuery: BaseQueryFn<EndpointRequest, unknown, ApiError, object, QueryMeta> = (
  request,
  { dispatch, queryCacheKey },
) => (dispatch as AppDispatch)(runRequest(request, queryCacheKey));
