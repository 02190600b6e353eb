import { sql, type AliasableExpression } from 'kysely';
import type { Database } from '../../database/connection.js';
import { selectMatchingProfiles } from '../matching/queries.js';

interface IncidentScope {
  /** Absent for an incident that is not saved yet. */
  id?: string;
  lat: number;
  lon: number;
  threatLevel: number;
  countryCode: string;
}

interface Recipient {
  userId: string;
  profileId: string | null;
}

/** Selects the active users of organisations with an active subscription. */
export function selectSubscribers(database: Database) {
  return database
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .where('users.active', '=', true)
    .where('organisations.subscriptionActive', '=', true);
}

/** Selects the users who have an alert for the incident. A null `profileId` keeps the alert's own. */
export function selectEarlierRecipients(database: Database, incidentId: string) {
  return database
    .selectFrom('alerts')
    .select(['userId', sql<string | null>`null::uuid`.as('profileId')])
    .where('incidentId', '=', incidentId);
}

/** Selects one row for each user whom publishing would alert: matches and earlier recipients. */
export function selectRecipients(database: Database, incident: IncidentScope) {
  const matches = selectSubscribers(database)
    .innerJoin(
      selectMatchingProfiles(database, incident).as('matches'),
      'matches.userId',
      'users.id',
    )
    .select(['matches.userId', 'matches.profileId']);
  const candidates: AliasableExpression<Recipient> = incident.id
    ? selectEarlierRecipients(database, incident.id).unionAll(matches)
    : matches;

  return database
    .selectFrom(candidates.as('candidates'))
    .distinctOn('userId')
    .select(['userId', 'profileId'])
    .orderBy('userId')
    .orderBy('profileId', (order) => order.nullsLast());
}

export async function countRecipients(
  database: Database,
  incident: IncidentScope,
): Promise<number> {
  const { recipientCount } = await database
    .selectFrom(selectRecipients(database, incident).as('recipients'))
    .select(sql<number>`count(*)::integer`.as('recipientCount'))
    .executeTakeFirstOrThrow();
  return recipientCount;
}
