import { Router } from 'express';
import type { AppContext } from '../../context.js';

export function createProfileRouter(_context: AppContext): Router {
  return Router();
}
