import { EmptyState } from '../../../components/states/EmptyState';
import { buildRetryAction, type QueryStatus } from '../../../components/states/queryStatus';

export function ConnectionRequired({ query }: { query: QueryStatus }) {
  return (
    <EmptyState
      icon="cloud-off-outline"
      title="Connection required"
      message="The Analyst Console works on live data. It opens again as soon as you're online."
      action={buildRetryAction(query)}
    />
  );
}
