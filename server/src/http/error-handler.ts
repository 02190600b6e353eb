import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { ApiError, isErrorCode, type ErrorCode } from './errors.js';
import type { Problem } from './generated/types.gen.js';

/** For errors from the body parser and the OpenAPI validator. */
const CODE_BY_STATUS: Record<number, ErrorCode> = {
  400: 'invalid_request',
  401: 'unauthenticated',
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

const NUL_DETAIL = 'Text must not contain the character U+0000';
const TIME_DETAIL = 'A time is outside the supported range';

/** For values that are valid JSON but that PostgreSQL cannot store. */
const DETAIL_BY_SQLSTATE: Record<string, string> = {
  '22021': NUL_DETAIL,
  '22P05': NUL_DETAIL,
  '22008': TIME_DETAIL,
  '22009': TIME_DETAIL,
};

function convertToApiError(error: Error & { status?: number }): ApiError {
  if (error instanceof ApiError) return error;
  // The validator rethrows a security handler's ApiError with only its message.
  if (isErrorCode(error.message)) return new ApiError(error.message);

  if (error instanceof pg.DatabaseError) {
    const detail = error.code && DETAIL_BY_SQLSTATE[error.code];
    if (detail) return new ApiError('invalid_request', detail);
  }
  const code = error.status && CODE_BY_STATUS[error.status];
  return code ? new ApiError(code, error.message) : new ApiError('internal_error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: Error, _request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, title, code, detail, headers } = convertToApiError(error);
    if (code === 'internal_error') logger.error({ err: error }, 'Request failed');
    const problem: Problem = { type: `urn:farwatch:problem:${code}`, title, status, code, detail };
    response.status(status).set(headers).type('application/problem+json').json(problem);
  };
}
