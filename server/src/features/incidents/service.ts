import { hash } from 'node:crypto';
import { sql, type Selectable } from 'kysely';
import type { Database, Tables } from '../../database/connection.js';
import { ApiError } from '../../http/errors.js';
import type { IncidentPatch, NewIncident } from '../../http/generated/types.gen.js';
import { enqueueFanOut } from '../alerts/fan-out.js';
import { buildLocationLabel } from '../locations/geocoding.js';
import { applyPatch, normalizeFields, validateRequiredText } from './rules.js';

type IncidentRow = Selectable<Tables['incidents']>;

interface CreateOptions {
  authorId: string;
  idempotencyKey?: string;
}

const NOW = sql<string>`now()`;

/** The hash does not depend on the order of the body's keys. */
function hashRequest(authorId: string, body: NewIncident | IncidentPatch): string {
  return hash('sha256', authorId + JSON.stringify(body, Object.keys(body).sort()));
}

async function lockIncident(transaction: Database, id: string): Promise<IncidentRow> {
  const incident = await transaction
    .selectFrom('incidents')
    .selectAll()
    .where('id', '=', id)
    // `for update` would wait for, and block, the foreign key checks of a running fan-out.
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!incident) throw new ApiError('not_found');
  return incident;
}

async function publishRevision(
  transaction: Database,
  incident: IncidentRow,
  change: { authorId: string; updateNote: string | null },
): Promise<void> {
  const { id, revision, threatLevel, locationLabel, status, closureReason } = incident;
  await transaction
    .insertInto('incidentRevisions')
    .values({
      ...normalizeFields(incident),
      ...change,
      incidentId: id,
      revision,
      locationLabel,
      status,
      closureReason,
    })
    .execute();
  await enqueueFanOut(transaction, { id, revision, threatLevel });
}

/** Publishes an incident or saves a draft, once for each author and key. Returns its id. */
export async function createIncident(
  database: Database,
  newIncident: NewIncident,
  options: CreateOptions,
): Promise<string> {
  const { authorId, idempotencyKey = null } = options;
  const { status = 'published' } = newIncident;
  const fields = normalizeFields(newIncident);
  validateRequiredText(fields, status);
  const locationLabel = await buildLocationLabel(database, fields);
  const createRequestHash = hashRequest(authorId, { ...fields, status });

  return database.transaction().execute(async (transaction) => {
    // On a duplicate key, this waits until the first request's transaction has ended.
    const incident = await transaction
      .insertInto('incidents')
      .values({
        ...fields,
        status,
        locationLabel,
        authorId,
        idempotencyKey,
        createRequestHash,
        publishedAt: status === 'published' ? NOW : null,
      })
      .onConflict((conflict) => conflict.columns(['authorId', 'idempotencyKey']).doNothing())
      .returningAll()
      .executeTakeFirst();
    if (incident?.status === 'published') {
      await publishRevision(transaction, incident, { authorId, updateNote: null });
    }
    if (incident) return incident.id;

    const original = await transaction
      .selectFrom('incidents')
      .select('id')
      .where((builder) => builder.and({ authorId, idempotencyKey, createRequestHash }))
      .executeTakeFirst();
    if (!original) throw new ApiError('idempotency_key_reused');
    return original.id;
  });
}

export function updateIncident(
  database: Database,
  { id, authorId }: { id: string; authorId: string },
  patch: IncidentPatch,
): Promise<void> {
  const patchRequestHash = hashRequest(authorId, patch);

  return database.transaction().execute(async (transaction) => {
    const current = await lockIncident(transaction, id);
    const isRetry = current.patchRequestHash === patchRequestHash;
    if (isRetry) return;
    if (current.status === 'closed') throw new ApiError('incident_closed');
    if (current.revision !== patch.revision) {
      throw new ApiError(
        'stale_revision',
        `revision must be ${current.revision}, received ${patch.revision}`,
      );
    }

    const nextRevision = applyPatch(current, patch);
    if (!nextRevision) return;

    const { updateNote, ...columns } = nextRevision;
    const locationLabel = await buildLocationLabel(transaction, columns);
    const incident = await transaction
      .updateTable('incidents')
      .set({
        ...columns,
        locationLabel,
        patchRequestHash,
        revision: current.revision + 1,
        publishedAt: columns.status === 'published' ? NOW : current.publishedAt,
        updatedAt: NOW,
      })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (incident.status !== 'draft') {
      await publishRevision(transaction, incident, { authorId, updateNote });
    }
  });
}

export function deleteDraft(database: Database, id: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { status } = await lockIncident(transaction, id);
    if (status !== 'draft') throw new ApiError('incident_published');
    await transaction.deleteFrom('incidents').where('id', '=', id).execute();
  });
}
