import { useEffect } from 'react';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../store/hooks';
import { selectSessionStatus } from '../../store/session';
import { sendQueuedRevocations } from './revocation';
import { restoreSession } from './session';

/** Restores the stored session and finishes earlier sign-outs. Call it once, at the root. */
export function useSessionStatus() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSessionStatus);
  const isOnline = useIsOnline();

  useEffect(() => {
    void dispatch(restoreSession());
  }, [dispatch]);

  useEffect(() => {
    if (isOnline) void dispatch(sendQueuedRevocations());
  }, [dispatch, isOnline]);

  useOnForeground(() => {
    if (status === 'unreadable') void dispatch(restoreSession());
    void dispatch(sendQueuedRevocations());
  });

  return status;
}
