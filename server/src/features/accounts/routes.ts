import type { Response, Router } from 'express';
import type { AppContext } from '../../context.js';
import type { Account, UpdateAccountData } from '../../http/generated/types.gen.js';
import type { ApiRequest } from '../../http/types.js';
import { getSession } from '../auth/access.js';
import type { LiveSession } from '../auth/sessions.js';
import { setPushEnabled } from './users.js';

function buildAccount(session: LiveSession): Account {
  const { email, role, pushEnabled, entitlements } = session;
  return {
    user: { id: session.userId, name: session.userName, email, role, pushEnabled },
    organisation: {
      id: session.orgId,
      name: session.organisationName,
      assistancePhone: entitlements.assistance ? session.assistancePhone : null,
      locateUrl: entitlements.deviceLocate ? session.locateUrl : null,
    },
    entitlements,
  };
}

export function addAccountRoutes(router: Router, { database }: AppContext): void {
  router.get('/me', (request, response: Response<Account>) => {
    response.json(buildAccount(getSession(request)));
  });

  router.patch(
    '/me',
    async (request: ApiRequest<UpdateAccountData>, response: Response<Account>) => {
      const session = getSession(request);
      const { pushEnabled } = request.body;
      await setPushEnabled(database, session.userId, pushEnabled);
      response.json(buildAccount({ ...session, pushEnabled }));
    },
  );
}
