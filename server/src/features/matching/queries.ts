import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { IncidentSummary, Profile } from '../../http/generated/types.gen.js';
import { selectIncidentsSince } from '../incidents/summary.js';
import { buildCircleBounds, buildDistanceKm, referencePoint, type Operand } from './geometry.js';

type MatchedIncident = Pick<IncidentSummary, 'lat' | 'lon' | 'threatLevel' | 'countryCode'>;
type MatchedProfile = Pick<Profile, 'lat' | 'lon' | 'radiusKm' | 'minThreat' | 'countryCode'>;
type Operands<Values> = { [Name in keyof Values]: Operand<Values[Name]> };

/**
 * The matching rule. A profile has a country or a circle, and nulls for the other.
 * `bounds` is compared with a box because its GiST index does not support a bare point.
 */
function buildMatchCondition(
  profile: Operands<MatchedProfile & { bounds: string }>,
  incident: Operands<MatchedIncident>,
) {
  return sql<boolean>`(
    ${profile.minThreat} <= ${incident.threatLevel}
    and (
      ${profile.countryCode} = ${incident.countryCode}
      or (
        ${profile.bounds} @> box(point(${incident.lon}, ${incident.lat}))
        and ${buildDistanceKm(profile, incident)} <= ${profile.radiusKm}
      )
    )
  )`;
}

/** Selects every enabled profile that matches. A user appears once for each such profile. */
export function selectMatchingProfiles(database: Database, incident: MatchedIncident) {
  return database
    .selectFrom('alertProfiles')
    .select(['alertProfiles.userId', 'alertProfiles.id as profileId'])
    .where('alertProfiles.enabled', '=', true)
    .where((builder) =>
      buildMatchCondition(
        {
          ...referencePoint('alertProfiles'),
          radiusKm: builder.ref('alertProfiles.radiusKm'),
          bounds: builder.ref('alertProfiles.bounds'),
          minThreat: builder.ref('alertProfiles.minThreat'),
          countryCode: builder.ref('alertProfiles.countryCode'),
        },
        incident,
      ),
    );
}

export async function countMatchingIncidents(
  database: Database,
  profile: MatchedProfile,
  since: Date,
): Promise<number> {
  const { matchCount } = await selectIncidentsSince(database, since)
    .select(sql<number>`count(*)::integer`.as('matchCount'))
    .where((builder) =>
      buildMatchCondition(
        { ...profile, bounds: buildCircleBounds(profile, profile.radiusKm) },
        {
          ...referencePoint('incidents'),
          threatLevel: builder.ref('incidents.threatLevel'),
          countryCode: builder.ref('incidents.countryCode'),
        },
      ),
    )
    .executeTakeFirstOrThrow();
  return matchCount;
}
