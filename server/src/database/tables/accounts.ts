import type { Generated } from 'kysely';
import type { Entitlements, Role } from '../../http/generated/types.gen.js';

export type SignInMethod = 'password' | 'sso';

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
    createdAt: Generated<string>;
  };
  sessions: {
    id: Generated<string>;
    tokenHash: string;
    userId: string;
    method: SignInMethod;
    expiresAt: string;
  };
}
