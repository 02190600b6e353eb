import type { Database } from '../../database/connection.js';

export interface RevisionKey {
  incidentId: string;
  revision: number;
}

function selectRevisions(database: Database, incidentId: string) {
  return database
    .selectFrom('incidentRevisions')
    .select([
      'incidentId',
      'revision',
      'title',
      'advice',
      'lat',
      'lon',
      'threatLevel',
      'countryCode',
      'locationLabel',
      'status',
      'closureReason',
      'publishedAt',
    ])
    .where('incidentId', '=', incidentId);
}

export function findRevision(database: Database, { incidentId, revision }: RevisionKey) {
  return selectRevisions(database, incidentId).where('revision', '=', revision).executeTakeFirst();
}

export function findLatestRevision(database: Database, incidentId: string) {
  return selectRevisions(database, incidentId)
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export type PublishedRevision = NonNullable<Awaited<ReturnType<typeof findRevision>>>;
