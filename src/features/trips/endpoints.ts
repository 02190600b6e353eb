import { api } from '../../api/api';
import type { TripList } from '../../api/generated/types.gen';
import { vTripList } from '../../api/generated/valibot.gen';

export const TRIP_LIST_URL = '/trips';

export const { useListTripsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listTrips: build.query<TripList, void>({
      query: () => ({ url: TRIP_LIST_URL, schema: vTripList, cache: 'permanent' }),
      providesTags: ['Trips'],
    }),
  }),
});
