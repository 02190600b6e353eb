import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppDispatch, useIsOnline } from '../../store/hooks';
import { syncLocation } from './sync';

const SYNC_INTERVAL_MS = 60_000;

/** Syncs at launch, on each foreground and connection change, and periodically. Mount it once. */
export function LocationSync() {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const currentTime = useCurrentTime(SYNC_INTERVAL_MS);

  useEffect(() => {
    if (AppState.currentState !== 'background') void dispatch(syncLocation());
  }, [dispatch, isOnline, currentTime]);

  return null;
}
