import { useAppSelector } from '../../store/hooks';
import { countUnreadAlerts, selectReads } from './alertReads';
import { useLoadedAlertsQuery } from './endpoints';

export function useUnreadCount(): number {
  const { data } = useLoadedAlertsQuery();
  const reads = useAppSelector(selectReads);
  return countUnreadAlerts(data?.pages ?? [], reads);
}
