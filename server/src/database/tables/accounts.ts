import type { Generated, JSONColumnType } from 'kysely';
import type { Entitlements, Role, TripSegment } from '../../http/generated/types.gen.js';

export type SignInMethod = 'password' | 'sso';

export interface StoredSegment extends Omit<TripSegment, 'city' | 'originCity'> {
  originCityId: string | null;
}

export interface AccountTables {
  organisations: {
    id: Generated<string>;
    slug: string;
    name: string;
    subscriptionActive: boolean;
    entitlements: Entitlements;
    assistancePhone: string | null;
    locateUrl: string | null;
    ssoEnabled: Generated<boolean>;
  };
  users: {
    id: Generated<string>;
    email: string;
    name: string | null;
    orgId: string;
    role: Generated<Role>;
    active: Generated<boolean>;
    pushEnabled: Generated<boolean>;
    passwordHash: string | null;
    invitedAt: string | null;
    ssoIssuer: string | null;
    ssoSubject: string | null;
    createdAt: Generated<string>;
  };
  sessions: {
    id: Generated<string>;
    tokenHash: string;
    userId: string;
    method: SignInMethod;
    expiresAt: string;
  };
  resetTokens: {
    tokenHash: string;
    userId: string;
    expiresAt: string;
  };
  ssoProviders: {
    orgId: string;
    issuer: string;
    clientId: string;
    clientSecret: string | null;
  };
  ssoDomains: {
    domain: string;
    orgId: string;
  };
  ssoAttempts: {
    stateHash: string;
    orgId: string;
    nonce: string;
    codeChallenge: string;
    redirectUri: string;
    expiresAt: string;
  };
  trips: {
    id: Generated<string>;
    userId: string;
    reference: string;
    title: string;
    startDate: string;
    endDate: string;
    activeUntil: string;
    segments: JSONColumnType<StoredSegment[]>;
  };
}
