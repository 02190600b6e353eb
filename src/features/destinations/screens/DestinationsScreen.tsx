import { useState } from 'react';
import { SearchInput } from '../../../components/form/SearchInput';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import {
  QueryFallback,
  StaleDataBanner,
  useFetchTime,
} from '../../../components/states/QueryState';
import { Skeleton, SkeletonRows } from '../../../components/states/Skeleton';
import type { ScreenProps } from '../../../navigation/routes';
import { GroupedList } from '../components/GroupedList';
import { RegionFilter } from '../components/RegionFilter';
import { COUNTRY_LIST_URL } from '../endpoints';
import { useDestinationGroups } from '../useDestinationGroups';

export function DestinationsScreen({ route }: ScreenProps<'Destinations'>) {
  const [searchText, setSearchText] = useState('');
  const [region, setRegion] = useState<string | null>(null);
  const { groups, regions, query } = useDestinationGroups(searchText, region);
  const fetchTime = useFetchTime(COUNTRY_LIST_URL);

  const header = (
    <Header leading="menu" title="Destinations">
      <SearchInput
        label="Search countries and cities"
        value={searchText}
        onChange={setSearchText}
        autoFocus={route.params?.shouldFocusSearch}
      />
      {groups && <RegionFilter regions={regions} value={region} onChange={setRegion} />}
      {groups && <StaleDataBanner query={query} updatedAt={fetchTime} />}
    </Header>
  );
  const emptyState = (
    <EmptyState
      icon="map-search-outline"
      title={region ? 'No match in this region' : 'No match'}
      message="Check the spelling. For a smaller town, search for its country."
      action={
        region
          ? { label: 'Search all regions', onPress: () => setRegion(null) }
          : { label: 'Clear search', onPress: () => setSearchText('') }
      }
    />
  );

  return (
    <Screen header={header}>
      {groups ? (
        <GroupedList
          groups={groups}
          filterKey={`${region}/${searchText}`}
          emptyState={emptyState}
          onRefresh={query.refetch}
        />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          <QueryFallback
            query={query}
            skeleton={
              <Skeleton>
                <SkeletonRows rowCount={9} />
              </Skeleton>
            }
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
