import { useMemo } from 'react';
import { formatCount } from '../../format/text';
import { listTripCountryCodes } from '../trips/trips';
import { useTrips } from '../trips/useTrips';
import type { Destination } from './destination';
import { groupByInitial, listRegions, type DestinationGroup } from './groups';
import { useDestinations, useSearchResults } from './useDestinations';

/** The search results or, without `searchText`, the countries of active trips and then A to Z. */
export function useDestinationGroups(searchText: string, region: string | null) {
  const { destinations, query } = useDestinations();
  const { activeTrips } = useTrips();
  const searchResults = useSearchResults(destinations, searchText);
  const countries = useMemo(
    () => destinations?.filter(({ kind }) => kind === 'country') ?? [],
    [destinations],
  );
  const isInRegion = (destination: Destination) => region === null || destination.region === region;

  function listGroups(): DestinationGroup[] {
    if (searchText.trim() !== '') {
      const results = searchResults.filter(isInRegion);
      return [{ title: formatCount(results.length, 'result'), destinations: results }];
    }
    const regionCountries = countries.filter(isInRegion);
    const tripCountries = listTripCountryCodes(activeTrips).flatMap(
      (countryCode) => regionCountries.find(({ id }) => id === countryCode) ?? [],
    );
    return [
      { title: 'On your trips', destinations: tripCountries },
      ...groupByInitial(regionCountries),
    ];
  }

  return {
    query,
    regions: listRegions(countries),
    groups: destinations && listGroups().filter((group) => group.destinations.length > 0),
  };
}
