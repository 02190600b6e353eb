import { cleanupAsync } from '@testing-library/react-native';
import type { RequestHandler } from 'express';
import { FakeApiError } from '../dev/fake-api/http';
import { startFakeApi } from '../dev/fake-api/server';
import type { FakeState, FakeUser } from '../dev/fake-api/state';
import { network } from './device';

/** A method and path, such as "GET /alerts". */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export type FakeContent = Pick<FakeState, 'incidents' | 'countries' | 'cities'>;

export const TEST_TOKEN = 'test-token';

let stopApi: (() => Promise<void>) | undefined;

afterEach(async () => {
  await cleanupAsync();
  await stopApi?.();
  stopApi = undefined;
});

/** Starts the fake API for the current test, with a request log and per-route overrides. */
export async function startTestApi(user: FakeUser, content: FakeContent) {
  const state: FakeState = {
    ...content,
    users: [user],
    userByToken: new Map([[TEST_TOKEN, user]]),
  };
  const requests: { route: string; body: unknown }[] = [];
  const overrides = new Map<string, RequestHandler>();

  const interceptRequest: RequestHandler = (request, response, next) => {
    if (!network.isInternetReachable) return request.socket.destroy();
    const route = `${request.method} ${request.path}`;
    requests.push({ route, body: request.body });
    const override = overrides.get(route);
    return override ? override(request, response, next) : next();
  };

  const fakeApi = await startFakeApi(state, { middleware: [interceptRequest] });
  stopApi = fakeApi.stop;

  return {
    ...fakeApi,
    state,
    listRequests: (route: Route) => requests.filter((request) => request.route === route),
    overrideRoute: (route: Route, handler: RequestHandler) => overrides.set(route, handler),
    failRoute: (route: Route, status = 500, code = 'internal_error') =>
      overrides.set(route, (_request, _response, next) => next(new FakeApiError(status, code))),
    /** Holds requests to `route` until the returned function is called. */
    holdRoute(route: Route): () => void {
      let releaseRequests = () => {};
      const release = new Promise<void>((resolve) => (releaseRequests = resolve));
      overrides.set(route, (_request, _response, next) => release.then(next));
      return releaseRequests;
    },
    restoreRoute: (route: Route) => overrides.delete(route),
  };
}
