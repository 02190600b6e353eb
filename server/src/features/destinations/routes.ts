import { Router } from 'express';
import type { AppContext } from '../../context.js';

export function createDestinationRouter(_context: AppContext): Router {
  return Router();
}
