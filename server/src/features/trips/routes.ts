import { Router } from 'express';
import type { AppContext } from '../../context.js';

export function createTripRouter(_context: AppContext): Router {
  return Router();
}
