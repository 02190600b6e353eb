import { useConfirm } from '../../components/ConfirmProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requestLocationPermission, selectUploadRequest, syncLocation } from './sync';

export const LOCATION_REASON =
  'Farwatch uses your location, only while the app is open, to show the risk where you are and alert you to incidents nearby.';

export function useLocation() {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const { permissionStatus, position, isLocating, isUnavailable } = useAppSelector(
    (state) => state.position,
  );
  const storedLocation = useAppSelector((state) => state.serverLocation.storedLocation);
  const uploadError = useAppSelector((state) => selectUploadRequest(state).error);

  /** Gives the reason before the system's first prompt. */
  async function enableLocation(): Promise<void> {
    const shouldRequest =
      permissionStatus === 'denied' ||
      (await requestConfirmation({
        title: 'Use your location?',
        message: LOCATION_REASON,
        confirmLabel: 'Continue',
        cancelLabel: 'Not now',
      }));
    if (shouldRequest) await dispatch(requestLocationPermission());
  }

  return {
    permissionStatus,
    position,
    isLocating,
    isUnavailable,
    storedLocation: permissionStatus === 'denied' ? undefined : storedLocation,
    uploadError,
    enableLocation,
    retryPosition: () => void dispatch(syncLocation()),
  };
}
