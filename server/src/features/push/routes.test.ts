import { beforeEach, describe, expect, it } from 'vitest';
import {
  createApiClient,
  createTestUser,
  type TestUser,
} from '../../../test/factories/accounts.js';
import { registerTestDevice } from '../../../test/factories/alerts.js';
import { startTestServer } from '../../../test/server.js';
import { createSession } from '../auth/sessions.js';
import { listDevices, MAX_DEVICE_COUNT } from './devices.js';

const server = await startTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server);
});

async function listTokens(): Promise<string[]> {
  return (await listDevices(server.database, user.id)).map((device) => device.token);
}

describe('/push-token', () => {
  it('keeps one device when a token is registered twice', async () => {
    const token = await registerTestDevice(user);

    await user.api.put('/push-token').send({ token, platform: 'ios' }).expect(204);

    expect(await listTokens()).toEqual([token]);
  });

  it('removes the oldest device past the limit', async () => {
    await registerTestDevice(user);

    const newTokens = await Promise.all(
      Array.from({ length: MAX_DEVICE_COUNT }, () => registerTestDevice(user)),
    );

    expect((await listTokens()).sort()).toEqual(newTokens.sort());
  });

  it('deletes the named device', async () => {
    const token = await registerTestDevice(user);
    const otherToken = await registerTestDevice(user);

    await user.api.delete('/push-token').send({ token }).expect(204);

    expect(await listTokens()).toEqual([otherToken]);
  });

  it("deletes only the session's device when no token is named", async () => {
    const otherSession = await createSession(server.database, user.id, 'password');
    const otherToken = await registerTestDevice({ api: createApiClient(server, otherSession) });
    await registerTestDevice(user);

    await user.api.delete('/push-token').expect(204);

    expect(await listTokens()).toEqual([otherToken]);
  });

  it("does not delete another user's device", async () => {
    const token = await registerTestDevice(user);
    const otherUser = await createTestUser(server);

    await otherUser.api.delete('/push-token').send({ token }).expect(204);

    expect(await listTokens()).toEqual([token]);
  });
});

describe('/push-test', () => {
  it("sends a test push to the caller's devices only", async () => {
    const token = await registerTestDevice(user);
    await registerTestDevice(await createTestUser(server));

    await user.api.post('/push-test').expect(200);

    expect(server.pushGateway.sends).toMatchObject([
      { token, data: { userId: user.id, isTest: true } },
    ]);
  });

  it('counts the devices whose provider accepted the push', async () => {
    await registerTestDevice(user, 'ios');
    await registerTestDevice(user, 'android');
    server.pushGateway.setInterceptor(({ platform }) => {
      if (platform === 'ios') throw new Error('Connection refused');
    });

    const response = await user.api.post('/push-test');

    expect(response.body).toEqual({ deviceCount: 2, sentCount: 1 });
  });

  it('returns no_device when the caller has none', async () => {
    const response = await user.api.post('/push-test');

    expect(response.body).toMatchObject({ status: 409, code: 'no_device' });
  });

  it('returns push_failed when no provider accepts the push', async () => {
    await registerTestDevice(user);
    server.pushGateway.setInterceptor(() => ({ status: 'rejected', reason: 'BadDeviceToken' }));

    const response = await user.api.post('/push-test');

    expect(response.body).toMatchObject({ status: 502, code: 'push_failed' });
  });

  it('refuses the sixth request in ten minutes', async () => {
    await registerTestDevice(user);
    await Promise.all(Array.from({ length: 5 }, () => user.api.post('/push-test').expect(200)));

    const response = await user.api.post('/push-test');

    expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
  });
});
