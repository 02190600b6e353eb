import { useNavigation } from '@react-navigation/native';
import { describeError } from '../../../api/errors';
import type { CountrySummary } from '../../../api/generated/types.gen';
import type { ButtonProps } from '../../../components/Button';
import {
  MessageCard,
  QueryErrorCard,
  type MessageCardProps,
} from '../../../components/states/MessageCard';
import type { QueryStatus } from '../../../components/states/queryStatus';
import { useAppDispatch } from '../../../store/hooks';
import { requestLocationPermission } from '../../location/sync';
import { LOCATION_REASON, useLocation } from '../../location/useLocation';
import { getLocationStatus } from '../locationStatus';
import { CountryRiskCard, CountryRiskSkeleton } from './CountryRiskCard';

// The server refuses a capture time from the future.
const UPLOAD_MESSAGE_BY_CODE = { invalid_request: "Check your phone's date and time." };

interface LocalRiskProps {
  country: CountrySummary | undefined;
  countriesQuery: QueryStatus;
}

/** The risk of the current country, or why it is not known. */
export function LocalRisk({ country, countriesQuery }: LocalRiskProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const location = useLocation();
  const status = getLocationStatus(location);

  if (status === 'locating') return <CountryRiskSkeleton />;
  if (status === 'inCountry') {
    if (country) return <CountryRiskCard country={country} />;
    if (!countriesQuery.error) return <CountryRiskSkeleton />;
    return <QueryErrorCard isHero title="Couldn't load the local risk" query={countriesQuery} />;
  }

  // The card already gives the reason, so it skips the sheet of enableLocation.
  const requestPermission = () => dispatch(requestLocationPermission());
  const retryAction: ButtonProps = {
    label: 'Try again',
    icon: 'refresh',
    isBusy: location.isLocating,
    onPress: location.retryPosition,
  };
  const cardByStatus: Record<typeof status, MessageCardProps> = {
    notAsked: {
      icon: 'map-marker-radius-outline',
      title: 'See the risk around you',
      message: LOCATION_REASON,
      action: { label: 'Use my location', variant: 'filled', onPress: requestPermission },
    },
    denied: {
      icon: 'map-marker-off-outline',
      tone: 'neutral',
      title: 'Local risk needs your location',
      message: 'Allow location for Farwatch to see the risk and the incidents around you.',
      action: { label: 'Allow location', onPress: requestPermission },
    },
    unavailable: {
      icon: 'crosshairs-question',
      tone: 'caution',
      title: 'Location unavailable',
      message: "Check that your phone's location services are on, or move nearer a window.",
      action: retryAction,
    },
    offline: {
      icon: 'cloud-off-outline',
      tone: 'caution',
      title: 'Waiting for a connection',
      message: "The local risk will show as soon as you're back online.",
      action: retryAction,
    },
    uploadFailed: {
      icon: 'alert-circle-outline',
      tone: 'caution',
      title: "Couldn't look up your location",
      message: describeError(location.uploadError, UPLOAD_MESSAGE_BY_CODE),
      action: retryAction,
    },
    atSea: {
      icon: 'waves',
      title: "You're outside any country",
      message: 'The local risk will show again when you reach land.',
      action: { label: 'Browse destinations', onPress: () => navigation.navigate('Destinations') },
    },
  };
  return <MessageCard isHero {...cardByStatus[status]} />;
}
