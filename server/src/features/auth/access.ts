import type { IncomingMessage } from 'node:http';
import type { RequestHandler } from 'express';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/errors.js';
import { extendSession, findLiveSession, type LiveSession } from './sessions.js';

const sessionByRequest = new WeakMap<IncomingMessage, LiveSession>();

export function readBearerToken(request: IncomingMessage): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/**
 * Looks up the request's session. This runs outside the validator's security handlers, which
 * report any exception as 401: a database outage would then sign every user out.
 */
export function createSessionLoader({ database }: AppContext): RequestHandler {
  return async (request, _response, next) => {
    const token = readBearerToken(request);
    const session = token && (await findLiveSession(database, token));
    if (session) {
      sessionByRequest.set(request, session);
      await extendSession(database, session);
    }
    next();
  };
}

export function getSession(request: IncomingMessage): LiveSession {
  const session = sessionByRequest.get(request);
  if (!session) throw new ApiError('unauthenticated');
  return session;
}

function checkAccess(request: IncomingMessage, scopes: string[]): true {
  const { subscriptionActive, role, entitlements } = getSession(request);
  if (!subscriptionActive) throw new ApiError('subscription_inactive');
  if (scopes.includes('analyst') && role !== 'analyst') throw new ApiError('forbidden');
  if (scopes.includes('tracking') && !entitlements.tracking) throw new ApiError('not_entitled');
  return true;
}

/** One handler for each security scheme in openapi.yaml. */
export const securityHandlers = {
  session: checkAccess,
  anySession: (request: IncomingMessage) => readBearerToken(request) !== undefined,
};
