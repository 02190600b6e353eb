import { createTestStore } from '../../../test/store';
import type { Permission } from '../../services/permission';
import { signOut } from '../auth/session';
import { requestLocationPermission, syncLocation } from './sync';

const POSITION = { lat: 51.5, lon: -0.12 };

async function createLocationStore(permissionStatus: Permission['status']) {
  const { api, services, store } = await createTestStore();
  services.location.permission.status = permissionStatus;
  return { api, services, store, runSync: () => store.dispatch(syncLocation()) };
}

afterEach(() => jest.useRealTimers());

describe('with the permission granted', () => {
  it('uploads the rounded position', async () => {
    const { api, runSync } = await createLocationStore('granted');

    await runSync();

    expect(api.listRequests('PUT /location')).toMatchObject([
      { body: { lat: -1.286, lon: 36.817 } },
    ]);
  });

  it('uploads once within 15 minutes', async () => {
    const { api, runSync } = await createLocationStore('granted');
    await runSync();

    await runSync();

    expect(api.listRequests('PUT /location')).toHaveLength(1);
  });

  it('uploads again after 15 minutes', async () => {
    const { api, runSync } = await createLocationStore('granted');
    await runSync();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 15 * 60_000);

    await runSync();
    clock.mockRestore();

    expect(api.listRequests('PUT /location')).toHaveLength(2);
  });

  it('starts no second upload while one runs', async () => {
    const { api, runSync } = await createLocationStore('granted');
    api.overrideRoute('PUT /location', (_request, _response, next) => runSync().then(next));

    await runSync();

    expect(api.listRequests('PUT /location')).toHaveLength(1);
  });

  it('does not start the interval on a failed upload', async () => {
    const { api, runSync } = await createLocationStore('granted');
    api.failRoute('PUT /location');
    await runSync();

    await runSync();

    expect(api.listRequests('PUT /location')).toHaveLength(2);
  });

  it('discards a position that arrives after the permission is withdrawn', async () => {
    const { api, services, runSync } = await createLocationStore('granted');
    services.location.getPosition.mockImplementation(async () => {
      services.location.permission.status = 'denied';
      await runSync();
      return POSITION;
    });

    await runSync();

    expect(api.listRequests('PUT /location')).toEqual([]);
  });

  it('discards an upload reply that arrives after sign-out', async () => {
    const { api, store, runSync } = await createLocationStore('granted');
    api.overrideRoute('PUT /location', async ({ body }, response) => {
      await store.dispatch(signOut());
      response.json({ countryCode: 'KE', nearestCity: null, capturedAt: body.capturedAt });
    });

    await runSync();

    expect(store.getState().serverLocation.storedLocation).toBeUndefined();
  });

  it.each([
    [9_999, false],
    [10_000, true],
  ])('after %i ms without a position, sets isUnavailable to %p', async (elapsedMs, expected) => {
    const { services, store, runSync } = await createLocationStore('granted');
    services.location.getPosition.mockReturnValue(new Promise(() => {}));
    jest.useFakeTimers();

    void runSync();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(store.getState().position.isUnavailable).toBe(expected);
  });

  it('accepts a position that arrives after the timeout', async () => {
    const { services, store, runSync } = await createLocationStore('granted');
    jest.useFakeTimers();
    services.location.getPosition.mockImplementation(async () => {
      jest.advanceTimersByTime(12_000);
      jest.useRealTimers();
      return POSITION;
    });

    await runSync();

    expect(store.getState().position).toMatchObject({ position: POSITION, isUnavailable: false });
  });
});

describe('with the permission denied', () => {
  it("deletes the server's location once", async () => {
    const { api, runSync } = await createLocationStore('denied');
    await runSync();

    await runSync();

    expect(api.listRequests('DELETE /location')).toHaveLength(1);
  });

  it('repeats a failed deletion', async () => {
    const { api, runSync } = await createLocationStore('denied');
    api.failRoute('DELETE /location');
    await runSync();

    await runSync();

    expect(api.listRequests('DELETE /location')).toHaveLength(2);
  });

  it('opens the system settings instead of a prompt', async () => {
    const { services, store } = await createLocationStore('denied');

    await store.dispatch(requestLocationPermission());

    expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
    expect(services.location.requestPermission).not.toHaveBeenCalled();
  });
});

it('neither prompts nor reads the position before the user asks', async () => {
  const { services, runSync } = await createLocationStore('undetermined');

  await runSync();

  expect(services.location.requestPermission).not.toHaveBeenCalled();
  expect(services.location.getPosition).not.toHaveBeenCalled();
});
