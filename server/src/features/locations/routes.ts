import { Router } from 'express';
import type { AppContext } from '../../context.js';

export function createLocationRouter(_context: AppContext): Router {
  return Router();
}
