import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createTestUser } from '../../../test/factories/accounts.js';
import { createTestRecipient } from '../../../test/factories/alerts.js';
import { publishTestIncident } from '../../../test/factories/incidents.js';
import { startTestServer } from '../../../test/server.js';

const server = await startTestServer({ METRICS_PORT: '0' });
const serverWithoutWorkers = await startTestServer({ METRICS_PORT: '0', PROCESS_ROLE: 'api' });

async function fetchMetric({ metricsPort }: { metricsPort?: number }, series: string) {
  const response = await supertest(`http://127.0.0.1:${metricsPort}`).get('/metrics').expect(200);
  const line = response.text.split('\n').find((candidate) => candidate.startsWith(`${series} `));
  return Number(line?.slice(series.length));
}

it('records the latency of each accepted push', async () => {
  await createTestRecipient(server, 'android');

  await publishTestIncident(await createTestUser(server, { role: 'analyst' }));
  await server.waitUntilIdle();

  const series = 'farwatch_push_latency_seconds_count{platform="android"}';
  expect(await fetchMetric(server, series)).toBe(1);
});

it('reports a queue age of 0 when no job is waiting', async () => {
  expect(await fetchMetric(server, 'farwatch_queue_age_seconds')).toBe(0);
});

it('reports a job that no worker starts', async () => {
  await publishTestIncident(await createTestUser(serverWithoutWorkers, { role: 'analyst' }));

  expect(await fetchMetric(serverWithoutWorkers, 'farwatch_queue_waiting_jobs')).toBe(1);
  expect(await fetchMetric(serverWithoutWorkers, 'farwatch_queue_age_seconds')).toBeGreaterThan(0);
});

it('does not serve metrics on the API port', async () => {
  expect((await server.api.get('/metrics')).status).toBe(404);
});
