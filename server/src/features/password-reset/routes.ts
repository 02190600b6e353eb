import { Router } from 'express';
import type { AppContext } from '../../context.js';

export function createPasswordResetRouter(_context: AppContext): Router {
  return Router();
}
