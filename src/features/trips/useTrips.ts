import { useMemo } from 'react';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAccount } from '../account/AccountProvider';
import { useListTripsQuery } from './endpoints';
import { partitionTrips } from './trips';

/** Without the tracking entitlement, both lists are empty and `query` stays uninitialised. */
export function useTrips() {
  const isEntitled = useAccount().entitlements.tracking;
  const query = useListTripsQuery(undefined, { skip: !isEntitled });
  const now = useCurrentTime();
  const trips = query.currentData?.items;
  const partition = useMemo(() => partitionTrips(trips ?? [], now), [trips, now]);
  return { ...partition, now, query };
}
