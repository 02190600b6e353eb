import type { Response, Router } from 'express';
import type { AppContext } from '../../context.js';
import type {
  DeliveryReport,
  GetDeliveryReportData,
  RegisterDeviceData,
  TestPushResult,
  UnregisterDeviceData,
} from '../../http/generated/types.gen.js';
import { createRateLimit } from '../../http/rate-limit.js';
import type { ApiRequest } from '../../http/types.js';
import { getSession } from '../auth/access.js';
import { deleteDevice, deleteSessionDevices, registerDevice } from './devices.js';
import { getDeliveryReport } from './report.js';
import { sendTestPush } from './test-push.js';

export function addPushRoutes(router: Router, context: AppContext): void {
  const { database, pool } = context;
  const testPushLimit = createRateLimit(pool, {
    name: 'push-test',
    maxCount: 5,
    windowSeconds: 600,
  });

  router.put('/push-token', async (request: ApiRequest<RegisterDeviceData>, response) => {
    await registerDevice(database, getSession(request), request.body);
    response.status(204).end();
  });

  router.delete('/push-token', async (request: ApiRequest<UnregisterDeviceData>, response) => {
    const session = getSession(request);
    const token = request.body?.token;
    if (token) await deleteDevice(database, session.userId, token);
    else await deleteSessionDevices(database, session.id);
    response.status(204).end();
  });

  router.post('/push-test', async (request, response: Response<TestPushResult>) => {
    const { userId } = getSession(request);
    await testPushLimit.countAttempt(userId);
    response.json(await sendTestPush(context, userId));
  });

  router.get(
    '/incidents/:id/delivery',
    async (request: ApiRequest<GetDeliveryReportData>, response: Response<DeliveryReport>) => {
      response.json(await getDeliveryReport(database, request.params.id));
    },
  );
}
