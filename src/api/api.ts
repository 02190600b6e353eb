import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

/** Each feature adds its operations in its own endpoints.ts. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Account', 'Alerts', 'Destinations', 'Incidents', 'Location', 'Profiles', 'Trips'],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // By default, a new alert's refetch would wait until every unrelated request has settled.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
