import { Router } from 'express';
import type { AppContext } from '../../context.js';

export function createSsoRouter(_context: AppContext): Router {
  return Router();
}
