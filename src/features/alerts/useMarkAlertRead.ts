import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { useAppDispatch } from '../../store/hooks';
import { alertOpened, type AlertReadState } from './alertReads';
import { useIsAlertUnread } from './useIsAlertUnread';

/** Marks `alert` read while the screen is visible. An update to a hidden screen stays unread. */
export function useMarkAlertRead(alert: AlertReadState | null): void {
  const dispatch = useAppDispatch();
  const isUnread = useIsAlertUnread(alert);
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (alert && isUnread && isFocused && isInForeground) dispatch(alertOpened(alert));
  }, [dispatch, alert, isUnread, isFocused, isInForeground]);
}
