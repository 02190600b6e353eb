import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';
import helmet from 'helmet';
import type { AppContext } from './context.js';
import { createAccountRouter } from './features/accounts/routes.js';
import { createSessionLoader, securityHandlers } from './features/auth/access.js';
import { createAuthRouter } from './features/auth/routes.js';
import { createHealthRouter } from './features/health/routes.js';
import { createAlertRouter } from './features/alerts/routes.js';
import { createDestinationRouter } from './features/destinations/routes.js';
import { createIncidentRouter } from './features/incidents/routes.js';
import { createLocationRouter } from './features/locations/routes.js';
import { createPasswordResetRouter } from './features/password-reset/routes.js';
import { createProfileRouter } from './features/profiles/routes.js';
import { createPushRouter } from './features/push/routes.js';
import { createSsoRouter } from './features/sso/routes.js';
import { createTripRouter } from './features/trips/routes.js';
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

  app.use(
    createHealthRouter(context),
    createAuthRouter(context),
    createAccountRouter(context),
    createAlertRouter(context),
    createDestinationRouter(context),
    createIncidentRouter(context),
    createLocationRouter(context),
    createPasswordResetRouter(context),
    createProfileRouter(context),
    createPushRouter(context),
    createSsoRouter(context),
    createTripRouter(context),
  );
  app.use((_request, _response, next) => next(new ApiError('not_found')));
  app.use(createErrorHandler(context.logger));
  return app;
}
