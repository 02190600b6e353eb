import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { Trip } from '../../../api/generated/types.gen';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import {
  QueryFallback,
  StaleDataBanner,
  useFetchTime,
} from '../../../components/states/QueryState';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../../components/states/Skeleton';
import type { ScreenProps } from '../../../navigation/routes';
import { createTabOptions, TabBar } from '../../../navigation/TabBar';
import { useListProfilesQuery } from '../../profiles/endpoints';
import { AlertMeAction } from '../components/AlertMeAction';
import { RemoveAlertsAction } from '../components/RemoveAlertsAction';
import { SaveTripAction } from '../components/SaveTripAction';
import { TripList } from '../components/TripList';
import { TRIP_LIST_URL } from '../endpoints';
import { listRemovableProfiles } from '../tripProfiles';
import { listTripCities } from '../trips';
import { useTrips } from '../useTrips';

const Tabs = createBottomTabNavigator<{ ActiveTrips: undefined; PastTrips: undefined }>();

function TripSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={236} />
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}

function renderActiveActions(trip: Trip) {
  if (listTripCities(trip).length === 0) return null;
  return (
    <>
      <AlertMeAction trip={trip} />
      <SaveTripAction trip={trip} />
    </>
  );
}

export function TripsScreen({ navigation }: ScreenProps<'Trips'>) {
  const { activeTrips, pastTrips, now, query } = useTrips();
  const profileQuery = useListProfilesQuery();
  const fetchTime = useFetchTime(TRIP_LIST_URL);

  const refreshData = () => Promise.all([query.refetch(), profileQuery.refetch()]);
  const browseAction = {
    label: 'Browse destinations',
    onPress: () => navigation.navigate('Destinations'),
  };

  function renderPastActions(trip: Trip) {
    const profiles = listRemovableProfiles(trip, activeTrips, profileQuery.data?.items ?? []);
    return profiles.length > 0 && <RemoveAlertsAction profiles={profiles} />;
  }

  if (!query.data) {
    return (
      <Screen header={<Header leading="menu" title="Trips" />}>
        <ScrollContent onRefresh={refreshData}>
          <QueryFallback query={query} skeleton={<TripSkeleton />} />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <Header leading="menu" title="Trips">
          <StaleDataBanner query={query} updatedAt={fetchTime} />
        </Header>
      }
    >
      <Tabs.Navigator backBehavior="none" tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="ActiveTrips" options={createTabOptions('Active', 'airplane')}>
          {() => (
            <TripList
              trips={activeTrips}
              now={now}
              renderActions={renderActiveActions}
              onRefresh={refreshData}
              emptyState={
                <EmptyState
                  icon="bag-suitcase-outline"
                  title="No trips planned"
                  message="Trips appear here once your organisation books them."
                  action={browseAction}
                />
              }
            />
          )}
        </Tabs.Screen>
        <Tabs.Screen name="PastTrips" options={createTabOptions('Past', 'history')}>
          {() => (
            <TripList
              trips={pastTrips}
              now={now}
              renderActions={renderPastActions}
              onRefresh={refreshData}
              emptyState={
                <EmptyState
                  icon="history"
                  title="No past trips"
                  message="A trip moves here when it has ended."
                  action={browseAction}
                />
              }
            />
          )}
        </Tabs.Screen>
      </Tabs.Navigator>
    </Screen>
  );
}
