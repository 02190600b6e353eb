import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useTimeZone } from '../../../store/hooks';
import { describeNextSegment } from '../segments';
import { describeTripDates } from '../tripDates';
import { useTrips } from '../useTrips';

/** Renders nothing without the tracking entitlement or an active trip. */
export function NextTripCard() {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const { activeTrips, now } = useTrips();
  const [trip] = activeTrips;
  if (!trip) return null;

  return (
    <ListCard>
      <ListRow
        title={trip.title}
        subtitle={
          describeNextSegment(trip, now, timeZone) ?? describeTripDates(trip, now, timeZone)
        }
        leading={<IconTile name="airplane-takeoff" />}
        onPress={() => navigation.navigate('Trips')}
      />
    </ListCard>
  );
}
