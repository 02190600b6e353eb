import { subHours } from 'date-fns/subHours';
import demoIncidents from '../../../dev/demo-data/incidents.json' with { type: 'json' };
import type { Database } from '../../src/database/connection.js';
import { createIncident, updateIncident } from '../../src/features/incidents/service.js';
import { waitUntilIdle } from '../../test/wait.js';

type DemoIncident = (typeof demoIncidents)[number];

function getPastTime(ageHours: number): string {
  return subHours(new Date(), ageHours).toISOString();
}

async function createDemoIncident(
  database: Database,
  authorId: string,
  demoIncident: DemoIncident,
): Promise<string> {
  const { ageHours, status, updateNote } = demoIncident;
  const id = await createIncident(
    database,
    {
      ...demoIncident,
      occurredAt: getPastTime(ageHours),
      status: status === 'draft' ? 'draft' : 'published',
    },
    { authorId },
  );
  if (updateNote) {
    const closure = status === 'closed' && ({ status, closureReason: 'resolved' } as const);
    await updateIncident(database, { id, authorId }, { revision: 1, updateNote, ...closure });
  }
  return id;
}

/** Dates the publication at `ageHours` ago, and any update halfway between then and now. */
async function backdateIncident(
  database: Database,
  id: string,
  { ageHours, updateNote }: DemoIncident,
): Promise<void> {
  const createdAt = getPastTime(ageHours);
  const updatedAt = updateNote ? getPastTime(ageHours / 2) : createdAt;
  await database
    .updateTable('incidents')
    .set({ createdAt, updatedAt })
    .where('id', '=', id)
    .execute();
  await database
    .updateTable('incidents')
    .set({ publishedAt: createdAt })
    .where('id', '=', id)
    .where('status', '!=', 'draft')
    .execute();
  await database
    .updateTable('alerts')
    .set({ createdAt, updatedAt })
    .where('incidentId', '=', id)
    .execute();
  for (const [index, publishedAt] of [createdAt, updatedAt].entries()) {
    await database
      .updateTable('incidentRevisions')
      .set({ publishedAt })
      .where('incidentId', '=', id)
      .where('revision', '=', index + 1)
      .execute();
  }
}

/** Publishes through the alert pipeline, so a worker must be running. */
export async function seedDemoIncidents(database: Database): Promise<void> {
  const analyst = await database
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'analyst')
    .executeTakeFirstOrThrow();

  const demoIncidentById = new Map<string, DemoIncident>();
  for (const demoIncident of demoIncidents) {
    demoIncidentById.set(
      await createDemoIncident(database, analyst.id, demoIncident),
      demoIncident,
    );
  }
  await waitUntilIdle(database);

  for (const [id, demoIncident] of demoIncidentById)
    await backdateIncident(database, id, demoIncident);
  await database
    .updateTable('alerts')
    .set({ readAt: getPastTime(0) })
    .where('updatedAt', '<', getPastTime(5))
    .execute();
}
