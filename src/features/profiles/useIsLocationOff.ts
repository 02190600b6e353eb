import { useLocation } from '../location/useLocation';

/** True once the permission is known not to be granted: current-location profiles then cannot match. */
export function useIsLocationOff(): boolean {
  const { permissionStatus } = useLocation();
  return permissionStatus === 'denied' || permissionStatus === 'undetermined';
}
