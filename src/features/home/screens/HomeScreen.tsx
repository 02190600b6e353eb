import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { StaleDataBanner, useFetchTime } from '../../../components/states/QueryState';
import { COUNTRY_LIST_URL, useListCountriesQuery } from '../../destinations/endpoints';
import { NEARBY_INCIDENTS_URL, useListNearbyIncidentsQuery } from '../../incidents/endpoints';
import { useLocation } from '../../location/useLocation';
import { NextTripCard } from '../../trips/components/NextTripCard';
import { HomeHeader } from '../components/HomeHeader';
import { LocalRisk } from '../components/LocalRisk';
import { LocationLine } from '../components/LocationLine';
import { NearbyIncidents } from '../components/NearbyIncidents';
import { QuickActions } from '../components/QuickActions';
import { StaleLocationBanner } from '../components/StaleLocationBanner';
import { useRefreshHome } from '../useRefreshHome';

export function HomeScreen() {
  const refreshHome = useRefreshHome();
  const { storedLocation } = useLocation();
  const countriesQuery = useListCountriesQuery();
  const nearbyQuery = useListNearbyIncidentsQuery(undefined, { skip: !storedLocation });
  const country = countriesQuery.data?.items.find(
    ({ code }) => code === storedLocation?.countryCode,
  );

  // One banner speaks for the screen. Incidents age faster than risk levels, so they come first.
  const bannerQuery = nearbyQuery.currentData ? nearbyQuery : countriesQuery;
  const fetchTime = useFetchTime(nearbyQuery.currentData ? NEARBY_INCIDENTS_URL : COUNTRY_LIST_URL);

  return (
    <Screen header={<HomeHeader />}>
      <ScrollContent onRefresh={refreshHome}>
        <LocationLine countryName={country?.name} />
        {bannerQuery.data && <StaleDataBanner query={bannerQuery} updatedAt={fetchTime} />}
        <StaleLocationBanner />
        <LocalRisk country={country} countriesQuery={countriesQuery} />
        <QuickActions />
        <NextTripCard />
        <NearbyIncidents query={nearbyQuery} />
      </ScrollContent>
    </Screen>
  );
}
