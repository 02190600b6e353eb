import type { Generated } from 'kysely';
import type { ClosureReason, IncidentStatus } from '../../http/generated/types.gen.js';

interface IncidentColumns {
  title: string;
  facts: string;
  advice: string;
  lat: number;
  lon: number;
  threatLevel: number;
  countryCode: string;
  locationLabel: string;
  status: IncidentStatus;
  closureReason: ClosureReason | null;
  authorId: string;
  occurredAt: string;
}

export interface IncidentTables {
  incidents: IncidentColumns & {
    id: Generated<string>;
    revision: Generated<number>;
    publishedAt: string | null;
    createdAt: Generated<string>;
    updatedAt: Generated<string>;
    idempotencyKey: string | null;
    createRequestHash: string | null;
    patchRequestHash: string | null;
  };
  incidentRevisions: IncidentColumns & {
    incidentId: string;
    revision: number;
    updateNote: string | null;
    publishedAt: Generated<string>;
  };
}
