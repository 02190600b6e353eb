import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { ApiError } from '../../http/errors.js';
import type { DeliveryReport } from '../../http/generated/types.gen.js';
import { findRevision } from '../alerts/revisions.js';

const RETENTION_CUTOFF = sql<string>`now() - interval '30 days'`;
const TOTAL_COLUMNS = [
  'incidentId',
  'revision',
  'pushedCount',
  'failedCount',
  'lastSentAt',
] as const;

/** Counts users, not devices: a user has failed only if none of their devices got the push. */
function selectDeliveryTotals(database: Database) {
  const users = database
    .selectFrom('pushDeliveries')
    .select(['incidentId', 'revision', sql<string | null>`max(sent_at)`.as('sentAt')])
    .groupBy(['incidentId', 'revision', 'userId']);

  return database
    .selectFrom(users.as('users'))
    .select([
      'incidentId',
      'revision',
      sql<number>`count(sent_at)::integer`.as('pushedCount'),
      sql<number>`(count(*) - count(sent_at))::integer`.as('failedCount'),
      sql<string | null>`max(sent_at)`.as('lastSentAt'),
    ])
    .groupBy(['incidentId', 'revision']);
}

export async function getDeliveryReport(
  database: Database,
  incidentId: string,
): Promise<DeliveryReport> {
  const incident = await database
    .selectFrom('incidents')
    .select('revision')
    .where('id', '=', incidentId)
    .executeTakeFirst();
  if (!incident) throw new ApiError('not_found');

  const key = { incidentId, revision: incident.revision };
  const archivedTotals = database.selectFrom('pushTotals').select(TOTAL_COLUMNS);
  const pushes = await database
    .selectFrom(selectDeliveryTotals(database).unionAll(archivedTotals).as('totals'))
    .selectAll()
    .where((builder) => builder.and(key))
    .executeTakeFirst();
  // Counted second, so that `alertedCount` is never below `pushedCount` during a fan-out.
  const alerts = await database
    .selectFrom('alerts')
    .select([
      sql<number>`count(*)::integer`.as('alertedCount'),
      sql<number>`count(read_at)::integer`.as('readCount'),
    ])
    .where((builder) => builder.and(key))
    .executeTakeFirstOrThrow();
  const published = await findRevision(database, key);

  return {
    ...alerts,
    pushedCount: pushes?.pushedCount ?? 0,
    failedCount: pushes?.failedCount ?? 0,
    lastPushDelayMs:
      pushes?.lastSentAt && published
        ? differenceInMilliseconds(pushes.lastSentAt, published.publishedAt)
        : null,
  };
}

/** Replaces each old revision's delivery rows by their totals, which keeps its report correct. */
export async function deleteOldDeliveries(database: Database): Promise<void> {
  const oldRevisions = await database
    .selectFrom('incidentRevisions')
    .select(['incidentId', 'revision'])
    .where('publishedAt', '<', RETENTION_CUTOFF)
    .where((builder) =>
      builder.exists(
        builder
          .selectFrom('pushDeliveries')
          .whereRef('pushDeliveries.incidentId', '=', 'incidentRevisions.incidentId')
          .whereRef('pushDeliveries.revision', '=', 'incidentRevisions.revision'),
      ),
    )
    .execute();

  for (const key of oldRevisions) {
    await database.transaction().execute(async (transaction) => {
      await transaction
        .insertInto('pushTotals')
        .columns(TOTAL_COLUMNS)
        .expression(selectDeliveryTotals(transaction).where((builder) => builder.and(key)))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await transaction
        .deleteFrom('pushDeliveries')
        .where((builder) => builder.and(key))
        .execute();
    });
  }
}
