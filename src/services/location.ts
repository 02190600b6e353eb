import type { Coordinates } from '../api/generated/types.gen';
import type { PermissionService } from './permission';

export interface LocationService extends PermissionService {
  /** May reject, or never settle, when the phone has no fix. */
  getPosition(): Promise<Coordinates>;
}
