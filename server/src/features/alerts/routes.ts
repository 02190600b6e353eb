import { Router } from 'express';
import type { AppContext } from '../../context.js';

export function createAlertRouter(_context: AppContext): Router {
  return Router();
}
