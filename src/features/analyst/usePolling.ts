import { useIsFocused } from '@react-navigation/native';

const LIST_POLLING_INTERVAL_MS = 15_000;

/** Query options that refetch every `intervalMs` while the screen is visible. */
export function usePolling(intervalMs = LIST_POLLING_INTERVAL_MS) {
  return { pollingInterval: useIsFocused() ? intervalMs : 0, skipPollingIfUnfocused: true };
}
