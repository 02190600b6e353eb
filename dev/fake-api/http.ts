import type { IncomingMessage } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { FakeState, FakeUser } from './state';

export class FakeApiError extends Error {
  status: number;

  constructor(status: number, code: string) {
    super(code);
    this.status = status;
  }
}

export const handleError: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof FakeApiError)) return next(error);
  const { status, message: code } = error;
  response
    .status(status)
    .type('application/problem+json')
    .json({ type: 'about:blank', title: code, status, code });
};

export function readToken(request: IncomingMessage): string {
  return request.headers.authorization?.replace('Bearer ', '') ?? '';
}

export function getUser(state: FakeState, request: IncomingMessage): FakeUser {
  const user = state.userByToken.get(readToken(request));
  if (!user) throw new FakeApiError(401, 'unauthenticated');
  if (!user.isSubscribed) throw new FakeApiError(403, 'subscription_inactive');
  return user;
}

export function findOrThrow<Item>(items: Item[], isMatch: (item: Item) => boolean): Item {
  const item = items.find(isMatch);
  if (!item) throw new FakeApiError(404, 'not_found');
  return item;
}
