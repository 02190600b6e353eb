import { EmptyState } from '../../../components/states/EmptyState';
import type { QueryStatus } from '../../../components/states/QueryState';

export function ConnectionRequired({ query }: { query: QueryStatus }) {
  return (
    <EmptyState
      icon="cloud-off-outline"
      title="Connection required"
      message="The Analyst Console works on live data. It opens again as soon as you're online."
      action={{ label: 'Retry', icon: 'refresh', isBusy: query.isFetching, onPress: query.refetch }}
    />
  );
}
