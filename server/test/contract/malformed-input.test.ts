import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTestUser } from '../factories/accounts.js';
import { createTestDraft, publishTestIncident } from '../factories/incidents.js';
import { createTestProfile } from '../factories/profiles.js';
import { startTestServer } from '../server.js';
import { createInputArbitrary, EDGE_STRINGS } from './arbitraries.js';
import { operations, type Operation } from './operations.js';

const INTERNALS = /node_modules|\.[jt]s:\d+|violates|invalid input syntax|relation "/;

const server = await startTestServer();

function createUrlArbitrary({ path, queryParameters }: Operation, resourceIds: string[]) {
  const pathValue = fc.oneof(fc.constantFrom(...resourceIds), fc.constantFrom(...EDGE_STRINGS));
  const query = fc.record(
    Object.fromEntries(
      queryParameters.map(({ name, schema }) => [name, createInputArbitrary(schema)]),
    ),
    { requiredKeys: queryParameters.filter(({ required }) => required).map(({ name }) => name) },
  );
  return fc.tuple(pathValue, query).map(([value, parameters]) => {
    const url = new URL(path.replace(/\{\w+\}/, value), server.url);
    for (const [name, parameter] of Object.entries(parameters)) {
      url.searchParams.set(
        name,
        typeof parameter === 'string' ? parameter : JSON.stringify(parameter),
      );
    }
    return url.pathname + url.search;
  });
}

it.each(operations)(
  '$operationId answers malformed and boundary input without a 500 or internals',
  async (operation) => {
    const analyst = await createTestUser(server, { role: 'analyst' });
    const resources = [
      await createTestProfile(analyst),
      await createTestDraft(analyst),
      await publishTestIncident(analyst),
    ];
    const urls = createUrlArbitrary(
      operation,
      resources.map(({ id }) => id),
    );
    const bodies = operation.bodySchema
      ? createInputArbitrary(operation.bodySchema)
      : fc.constant(undefined);

    const property = fc.asyncProperty(urls, bodies, async (url, body) => {
      const response = await analyst.api[operation.method](url)
        .type('json')
        .send(JSON.stringify(body));

      expect(response.status).toBeLessThan(500);
      expect(response.text).not.toMatch(INTERNALS);
    });
    await fc.assert(property, { seed: 20270314, numRuns: operation.bodySchema ? 200 : 40 });
  },
);
