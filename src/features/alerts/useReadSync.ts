import { useEffect } from 'react';
import { getErrorCode } from '../../api/errors';
import { retryUntilSuccess } from '../../api/retry';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../store/hooks';
import { readSent, selectNextUnsentRead } from './alertReads';
import { alertsApi } from './endpoints';

/** Sends the phone's reads to the server, one at a time, whenever there is a connection. */
export function useReadSync(): void {
  const dispatch = useAppDispatch();
  const read = useAppSelector(selectNextUnsentRead);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!read || !isOnline) return;
    return retryUntilSuccess(async () => {
      const { error } = await dispatch(
        alertsApi.endpoints.markAlertRead.initiate(read, { track: false }),
      );
      // A deleted alert must not block the reads behind it.
      if (error && getErrorCode(error) !== 'not_found') throw error;
      dispatch(readSent(read));
    });
  }, [dispatch, read, isOnline]);
}
