import { Router } from 'express';
import type { AppContext } from '../../context.js';

export function createPushRouter(_context: AppContext): Router {
  return Router();
}
