import { Router } from 'express';
import type { AppContext } from '../../context.js';

export function createIncidentRouter(_context: AppContext): Router {
  return Router();
}
