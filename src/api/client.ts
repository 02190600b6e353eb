import { AxiosError, create, isAxiosError, type AxiosResponse } from 'axios';
import * as v from 'valibot';
import type { ApiError } from './errors';
import { vProblem } from './generated/valibot.gen';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: Record<string, string | boolean | null | undefined>;
  headers?: Record<string, string>;
  data?: unknown;
  /** Validates the reply. Omit it for an operation that returns no body. */
  schema?: v.GenericSchema;
}

export interface ApiReply {
  data: unknown;
  etag?: string;
}

type ApiResult = ApiReply | { error: ApiError };

/** A reply that is not the server's JSON, such as a hotel portal's page, counts as unreachable. */
function parseResponse(response: AxiosResponse<unknown>, schema?: v.GenericSchema): ApiResult {
  const { status, data, headers } = response;
  if (status >= 300) return { error: { code: v.is(vProblem, data) ? data.code : 'unreachable' } };
  if (!schema) return status === 200 ? { error: { code: 'unreachable' } } : { data: null };
  if (typeof data !== 'object') return { error: { code: 'unreachable' } };

  const result = v.safeParse(schema, data);
  if (!result.success) return { error: { code: 'invalid_response' } };
  return { data: result.output, etag: headers.etag };
}

export function createApiClient(apiUrl: string) {
  const http = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  return {
    apiUrl,

    /** Returns `cachedReply` itself if the server confirms that it is current. */
    async sendRequest(
      request: ApiRequest,
      token: string | null,
      cachedReply?: ApiReply,
    ): Promise<ApiResult> {
      const { schema, headers, ...config } = request;
      const startTimeMs = Date.now();
      try {
        const response = await http.request({
          ...config,
          headers: {
            ...headers,
            Authorization: token && `Bearer ${token}`,
            'If-None-Match': cachedReply?.etag,
          },
        });
        return cachedReply && response.status === 304
          ? cachedReply
          : parseResponse(response, schema);
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        // Android reports a timeout as a network error, so there only the elapsed time tells.
        const isTimeout =
          error.code === AxiosError.ETIMEDOUT || Date.now() - startTimeMs >= REQUEST_TIMEOUT_MS;
        return { error: { code: isTimeout ? 'timeout' : 'unreachable' } };
      }
    },
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
