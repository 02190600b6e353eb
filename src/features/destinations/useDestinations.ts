import { useMemo } from 'react';
import { listDestinations, type Destination } from './destination';
import { useListCitiesQuery, useListCountriesQuery } from './endpoints';
import { createSearchIndex, searchDestinations } from './search';

/** Every country and city. The countries show as soon as they arrive, without the cities. */
export function useDestinations({ includesCountries = true, includesCities = true } = {}) {
  const countryQuery = useListCountriesQuery();
  const cityQuery = useListCitiesQuery(undefined, { skip: !includesCities });
  const countries = countryQuery.data?.items;
  const cities = cityQuery.data?.items;

  const destinations = useMemo(
    () =>
      countries &&
      listDestinations(countries, cities ?? []).filter(
        ({ kind }) => includesCountries || kind === 'city',
      ),
    [countries, cities, includesCountries],
  );
  const query = {
    error: countryQuery.error ?? cityQuery.error,
    isFetching: countryQuery.isFetching || cityQuery.isFetching,
    refetch: () => Promise.all([countryQuery.refetch(), includesCities && cityQuery.refetch()]),
  };
  return { destinations, query };
}

/** An empty `searchText` matches every destination. */
export function useSearchResults(destinations: Destination[] | undefined, searchText: string) {
  const index = useMemo(() => createSearchIndex(destinations ?? []), [destinations]);
  return useMemo(() => searchDestinations(index, searchText), [index, searchText]);
}
