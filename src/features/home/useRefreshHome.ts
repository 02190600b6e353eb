import { api } from '../../api/api';
import { useAppDispatch } from '../../store/hooks';
import { syncLocation } from '../location/sync';
import { useTrips } from '../trips/useTrips';

/** Returns a function that refetches everything on Home. It does not wait for a position. */
export function useRefreshHome() {
  const dispatch = useAppDispatch();
  const { query: tripsQuery } = useTrips();

  return async function refreshHome() {
    void dispatch(syncLocation());
    dispatch(
      api.util.invalidateTags(['Account', 'Alerts', 'Destinations', 'Incidents', 'Profiles']),
    );
    if (!tripsQuery.isUninitialized) void tripsQuery.refetch();
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
