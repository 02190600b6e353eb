import { getErrorCode } from '../../api/errors';
import { useIsOnline } from '../../store/hooks';
import type { ButtonProps } from '../Button';

/** The part of an RTK Query hook's result that the loading and error states read. */
export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  refetch: () => PromiseLike<unknown>;
}

export function buildRetryAction({ isFetching, refetch }: QueryStatus): ButtonProps {
  return { label: 'Retry', icon: 'refresh', isBusy: isFetching, onPress: refetch };
}

/** A timeout does not count, because it has its own message. */
export function useIsQueryOffline({ error }: QueryStatus): boolean {
  return !useIsOnline() || getErrorCode(error) === 'unreachable';
}
