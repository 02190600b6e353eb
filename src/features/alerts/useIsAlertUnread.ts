import { useAppSelector } from '../../store/hooks';
import { isAlertUnread, selectReads, type AlertReadState } from './alertReads';

export function useIsAlertUnread(alert: AlertReadState | null): boolean {
  return useAppSelector((state) => alert !== null && isAlertUnread(alert, selectReads(state)));
}
