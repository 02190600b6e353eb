import { api } from '../../api/api';
import { useAppDispatch } from '../../store/hooks';
import { syncLocation } from '../location/sync';

/** Returns a function that refetches everything on Home. It does not wait for a position. */
export function useRefreshHome() {
  const dispatch = useAppDispatch();

  return async function refreshHome() {
    void dispatch(syncLocation());
    dispatch(
      api.util.invalidateTags([
        'Account',
        'Alerts',
        'Destinations',
        'Incidents',
        'Profiles',
        'Trips',
      ]),
    );
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
