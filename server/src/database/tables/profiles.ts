import type { Generated, GeneratedAlways } from 'kysely';
import type { AreaType } from '../../http/generated/types.gen.js';

export interface ProfileTables {
  lastLocations: {
    userId: string;
    sessionId: string | null;
    lat: number;
    lon: number;
    capturedAt: string;
  };
  alertProfiles: {
    id: Generated<string>;
    userId: string;
    name: string;
    areaType: AreaType;
    areaName: string | null;
    countryCode: string | null;
    lat: number | null;
    lon: number | null;
    radiusKm: number | null;
    minThreat: number;
    enabled: Generated<boolean>;
    bounds: GeneratedAlways<string | null>;
    createdAt: Generated<string>;
  };
}
