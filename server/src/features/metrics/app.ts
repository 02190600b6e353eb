import express, { type Express } from 'express';
import type { Logger } from 'pino';
import { collectDefaultMetrics, type Registry } from 'prom-client';
import { createErrorHandler } from '../../http/error-handler.js';

/** Creates the app for the private metrics listener. It has no authentication. */
export function createMetricsApp(registry: Registry, logger: Logger): Express {
  collectDefaultMetrics({ register: registry });

  const app = express();
  app.get('/metrics', async (_request, response) => {
    const exposition = await registry.metrics();
    response.type(registry.contentType).send(exposition);
  });
  app.use(createErrorHandler(logger));
  return app;
}
