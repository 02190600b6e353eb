import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { APNS_IDENTIFIERS, startApnsMock } from './apns-mock.js';
import { startFcmMock } from './fcm-mock.js';
import type { MockOptions } from './provider-mock.js';

/** Starts both mocks on loopback, and returns the environment that points a server at them. */
export async function startPushMocks(options: MockOptions = {}) {
  const apns = await startApnsMock(options);
  const fcm = await startFcmMock(options);
  const credentialDirectory = await mkdtemp(join(tmpdir(), 'farwatch-push-'));
  const environment = {
    ...APNS_IDENTIFIERS,
    APNS_URL: apns.url,
    APNS_KEY_FILE: join(credentialDirectory, 'apns.p8'),
    FCM_URL: fcm.url,
    FCM_SERVICE_ACCOUNT_FILE: join(credentialDirectory, 'fcm.json'),
  };
  await writeFile(environment.APNS_KEY_FILE, apns.privateKeyPem);
  await writeFile(environment.FCM_SERVICE_ACCOUNT_FILE, JSON.stringify(fcm.serviceAccount));

  return {
    apns,
    fcm,
    environment,
    async stop(): Promise<void> {
      await Promise.all([apns.stop(), fcm.stop(), rm(credentialDirectory, { recursive: true })]);
    },
  };
}

export type PushMocks = Awaited<ReturnType<typeof startPushMocks>>;
