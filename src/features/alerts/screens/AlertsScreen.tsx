import { useState } from 'react';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { EmptyState } from '../../../components/states/EmptyState';
import {
  QueryFallback,
  StaleDataBanner,
  useFetchTime,
} from '../../../components/states/QueryState';
import { CardListSkeleton } from '../../../components/states/Skeleton';
import type { ScreenProps } from '../../../navigation/routes';
import { useListProfilesQuery } from '../../profiles/endpoints';
import { AlertList } from '../components/AlertList';
import { NoProfiles } from '../components/NoProfiles';
import { ALERTS_URL, type AlertFilter } from '../endpoints';
import { useAlertList } from '../useAlertList';
import { useUnreadCount } from '../useUnreadCount';

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>) {
  const [filter, setFilter] = useState<AlertFilter>('all');
  const { query, alerts, hasAnyAlert } = useAlertList(filter);
  const unreadCount = useUnreadCount();
  const fetchTime = useFetchTime(ALERTS_URL);
  const hasNoProfiles = useListProfilesQuery().data?.items.length === 0;
  const openProfiles = () => navigation.navigate('Profiles');

  function renderEmptyContent() {
    if (!alerts)
      return <QueryFallback query={query} skeleton={<CardListSkeleton cardCount={5} />} />;
    if (hasNoProfiles) return <NoProfiles />;
    if (hasAnyAlert) {
      return (
        <EmptyState
          icon="bell-check-outline"
          title="No unread alerts"
          message="New alerts and updates appear here until you open them."
          action={{ label: 'Show all alerts', variant: 'tonal', onPress: () => setFilter('all') }}
        />
      );
    }
    return (
      <EmptyState
        icon="bell-outline"
        title="No alerts yet"
        message="When an incident matches one of your profiles, it appears here."
        action={{ label: 'Review alert profiles', variant: 'tonal', onPress: openProfiles }}
      />
    );
  }

  const header = (
    <Header
      leading="menu"
      title="Alerts"
      trailing={
        !hasNoProfiles && <IconButton icon="radar" label="Alert profiles" onPress={openProfiles} />
      }
    >
      {hasAnyAlert && (
        <SegmentedControl
          options={[
            { value: 'all', label: 'All' },
            { value: 'unread', label: unreadCount > 0 ? `Unread (${unreadCount})` : 'Unread' },
          ]}
          value={filter}
          onChange={setFilter}
        />
      )}
      {alerts && <StaleDataBanner query={query} updatedAt={fetchTime} />}
    </Header>
  );

  return (
    <Screen header={header}>
      {alerts?.length ? (
        <AlertList
          key={filter}
          alerts={alerts}
          query={query}
          header={hasNoProfiles ? <NoProfiles isCompact /> : null}
        />
      ) : (
        <ScrollContent onRefresh={query.refetch}>{renderEmptyContent()}</ScrollContent>
      )}
    </Screen>
  );
}
