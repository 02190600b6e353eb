import { useIsFocused } from '@react-navigation/native';

const DEFAULT_INTERVAL_MS = 15_000;

/** Query options that refetch every `intervalMs` while the screen is visible. */
export function usePolling(intervalMs = DEFAULT_INTERVAL_MS) {
  return { pollingInterval: useIsFocused() ? intervalMs : 0, skipPollingIfUnfocused: true };
}
