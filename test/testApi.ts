import type { RequestHandler } from 'express';
import { FakeApiError } from '../dev/fake-api/http';
import { startFakeApi } from '../dev/fake-api/server';
import type { FakeState } from '../dev/fake-api/state';
import { network } from './device';

/** A method and path, such as "GET /alerts". */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

/** Starts the fake API with a request log and per-route overrides. */
export async function startTestApi(state: FakeState) {
  const requests: { route: string; body: unknown; headers: object }[] = [];
  const overrides = new Map<string, RequestHandler>();

  const interceptRequest: RequestHandler = (request, response, next) => {
    if (!network.isInternetReachable) return request.socket.destroy();
    const route = `${request.method} ${request.path}`;
    requests.push({ route, body: request.body, headers: request.headers });
    const override = overrides.get(route);
    return override ? override(request, response, next) : next();
  };

  return {
    ...(await startFakeApi(state, { middleware: [interceptRequest] })),
    state,
    listRequests: (route: Route) => requests.filter((request) => request.route === route),
    overrideRoute: (route: Route, handler: RequestHandler) => overrides.set(route, handler),
    failRoute: (route: Route, status = 500, code = 'internal_error') =>
      overrides.set(route, (_request, _response, next) => next(new FakeApiError(status, code))),
    restoreRoute: (route: Route) => overrides.delete(route),
  };
}
