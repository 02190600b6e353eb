import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';
import helmet from 'helmet';
import type { AppContext } from './context.js';
import { addAccountRoutes } from './features/accounts/routes.js';
import { createSessionLoader, securityHandlers } from './features/auth/access.js';
import { addAuthRoutes } from './features/auth/routes.js';
import { addHealthRoutes } from './features/health/routes.js';
import { addAlertRoutes } from './features/alerts/routes.js';
import { addDestinationRoutes } from './features/destinations/routes.js';
import { addIncidentRoutes } from './features/incidents/routes.js';
import { addLocationRoutes } from './features/locations/routes.js';
import { addPasswordResetRoutes } from './features/password-reset/routes.js';
import { addProfileRoutes } from './features/profiles/routes.js';
import { addPushRoutes } from './features/push/routes.js';
import { addSsoRoutes } from './features/sso/routes.js';
import { addTripRoutes } from './features/trips/routes.js';
import { createErrorHandler } from './http/error-handler.js';
import { ApiError } from './http/errors.js';
import { createRequestLog } from './http/request-log.js';

export const OPENAPI_PATH = fileURLToPath(new URL('../openapi.yaml', import.meta.url));
const MAX_BODY_SIZE = '1mb';

export interface AppOptions {
  /** Runs before everything else. */
  middleware?: RequestHandler[];
  validateResponses?: boolean;
}

export function createApp(context: AppContext, options: AppOptions = {}): Express {
  const { middleware = [], validateResponses = false } = options;
  const app = express();
  app.set('trust proxy', context.config.TRUST_PROXY_HOP_COUNT);

  app.use(...middleware, createRequestLog(context.logger), helmet(), compression());
  app.use((_request, response, next) => {
    // The app keeps its own cache, which sign-out wipes. A system HTTP cache would outlive it.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: MAX_BODY_SIZE }), express.urlencoded({ limit: MAX_BODY_SIZE }));

  // openapi.yaml decides who may call each operation, and refuses paths that it does not list.
  app.use(
    createSessionLoader(context),
    createOpenApiValidator({
      apiSpec: OPENAPI_PATH,
      validateSecurity: { handlers: securityHandlers },
      validateResponses,
      fileUploader: false,
    }),
  );

  // One router, because each router that has no matching route costs a turn of the event loop.
  const router = express.Router();
  addHealthRoutes(router, context);
  addAuthRoutes(router, context);
  addAccountRoutes(router, context);
  addAlertRoutes(router, context);
  addDestinationRoutes(router, context);
  addIncidentRoutes(router, context);
  addLocationRoutes(router, context);
  addPasswordResetRoutes(router, context);
  addProfileRoutes(router, context);
  addPushRoutes(router, context);
  addSsoRoutes(router, context);
  addTripRoutes(router, context);
  app.use(router);

  app.use((_request, _response, next) => next(new ApiError('not_found')));
  app.use(createErrorHandler(context.logger));
  return app;
}
