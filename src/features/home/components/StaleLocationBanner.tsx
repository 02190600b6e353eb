import { Banner } from '../../../components/Banner';
import { formatLocalTime } from '../../../format/time';
import { useIsOnline, useTimeZone } from '../../../store/hooks';
import { useLocation } from '../../location/useLocation';

/** Warns that Home shows an earlier location. Offline, StaleDataBanner already says so. */
export function StaleLocationBanner() {
  const { storedLocation, isUnavailable, uploadError, retryPosition } = useLocation();
  const isOnline = useIsOnline();
  const timeZone = useTimeZone();
  const hasUpdateFailed = isUnavailable || uploadError !== undefined;

  if (!storedLocation || !hasUpdateFailed || !isOnline) return null;
  return (
    <Banner
      tone="caution"
      icon="crosshairs-question"
      message={`Location unavailable\nLast found ${formatLocalTime(storedLocation.capturedAt, timeZone)}`}
      action={{ label: 'Retry', onPress: retryPosition }}
    />
  );
}
