import type { Coordinates } from '../../api/generated/types.gen';
import { selectToken } from '../../store/session';
import type { AppThunk } from '../../store/types';
import { deleteLocation, updateLocation } from './endpoints';
import { permissionRead, positionRequested, positionRequestEnded } from './position';
import { locationDeleted, locationUploaded, uploadStarted } from './serverLocation';
import { buildUpload, isUploadDue } from './uploadRules';

const POSITION_TIMEOUT_MS = 10_000;
const UPLOAD_CACHE_KEY = 'locationUpload';

export const selectUploadRequest = updateLocation.select(UPLOAD_CACHE_KEY);

/** Reports the position as unavailable after POSITION_TIMEOUT_MS, but still accepts a later fix. */
function readPosition(): AppThunk<Promise<Coordinates | undefined>> {
  return async (dispatch, getState, { services }) => {
    dispatch(positionRequested());
    const timer = setTimeout(() => dispatch(positionRequestEnded()), POSITION_TIMEOUT_MS);
    const position = await services.location.getPosition().catch(() => undefined);
    clearTimeout(timer);
    dispatch(positionRequestEnded(position));
    return getState().position.position;
  };
}

function uploadIfDue(position: Coordinates): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    if (selectUploadRequest(state).isLoading) return;
    if (!isUploadDue(state.serverLocation.uploadedAtMs, Date.now())) return;

    dispatch(uploadStarted());
    const upload = buildUpload(position, Date.now());
    const { data: storedLocation } = await dispatch(
      updateLocation.initiate(upload, { fixedCacheKey: UPLOAD_CACHE_KEY }),
    );
    if (storedLocation && selectToken(getState()) === selectToken(state)) {
      dispatch(locationUploaded({ storedLocation, uploadedAtMs: Date.now() }));
    }
  };
}

/** Also runs with no recorded upload: one may have lost its reply, or belong to an expired session. */
function deleteStoredLocation(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    // A running upload could arrive after the deletion, so that waits for the next sync.
    if (state.serverLocation.isDeleted || selectUploadRequest(state).isLoading) return;

    const { error } = await dispatch(deleteLocation.initiate(undefined, { track: false }));
    if (!error && selectToken(getState()) === selectToken(state)) dispatch(locationDeleted());
  };
}

/** Reads the permission and the position, then uploads or deletes the server's copy. */
export function syncLocation(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { status } = await services.location.getPermission();
    if (!selectToken(getState())) return;
    dispatch(permissionRead(status));

    if (status === 'denied') await dispatch(deleteStoredLocation());
    if (status === 'granted' && !getState().position.isLocating) {
      const position = await dispatch(readPosition());
      if (position) await dispatch(uploadIfDue(position));
    }
  };
}

/** Shows the system's prompt, or its settings once it no longer prompts. */
export function requestLocationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const { canAskAgain } = await services.location.getPermission();
    if (!canAskAgain) return services.links.openSystemSettings();

    const { status } = await services.location.requestPermission();
    dispatch(permissionRead(status));
    void dispatch(syncLocation());
  };
}
