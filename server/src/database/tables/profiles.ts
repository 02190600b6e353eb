import type { Generated } from 'kysely';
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
    countryCode: string | null;
    lat: number | null;
    lon: number | null;
    radiusKm: number | null;
    minThreat: number;
    enabled: Generated<boolean>;
    bounds: string | null;
    createdAt: Generated<string>;
  };
}
