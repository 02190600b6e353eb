import { useState } from 'react';
import type { AnalystIncident, IncidentState } from '../../../api/generated/types.gen';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { usePolling } from '../../../hooks/usePolling';
import type { ScreenProps } from '../../../navigation/routes';
import { useIsOnline } from '../../../store/hooks';
import { useListAnalystIncidentsInfiniteQuery } from '../endpoints';
import { CloseIncidentSheet } from '../components/CloseIncidentSheet';
import { ConnectionRequired } from '../components/ConnectionRequired';
import { FindDestinationButton } from '../components/FindDestinationButton';
import { IncidentList } from '../components/IncidentList';
import { ReviewList } from '../components/ReviewList';
import { WaitingDraftBanner } from '../components/WaitingDraftBanner';

type Tab = IncidentState | 'content';

function listTabs(draftCount = 0): { value: Tab; label: string }[] {
  return [
    { value: 'live', label: 'Live' },
    { value: 'draft', label: draftCount > 0 ? `Drafts (${draftCount})` : 'Drafts' },
    { value: 'closed', label: 'Closed' },
    { value: 'content', label: 'Content' },
  ];
}

export function AnalystConsoleScreen({ navigation }: ScreenProps<'AnalystConsole'>) {
  const isOnline = useIsOnline();
  const [tab, setTab] = useState<Tab>('live');
  const [closingIncident, setClosingIncident] = useState<AnalystIncident>();
  const draftQuery = useListAnalystIncidentsInfiniteQuery('draft', usePolling());
  const draftPage = draftQuery.data?.pages[0];
  const oldestDraft = draftPage?.items[0];

  function renderTab() {
    if (!isOnline)
      return (
        <ScrollContent>
          <ConnectionRequired query={draftQuery} />
        </ScrollContent>
      );
    if (tab === 'content') return <ReviewList />;
    const banner = tab === 'live' && oldestDraft && (
      <WaitingDraftBanner
        subject={`The draft “${oldestDraft.title}”`}
        createdAt={oldestDraft.createdAt}
        onReview={() => navigation.navigate('IncidentEditor', { incidentId: oldestDraft.id })}
      />
    );
    return (
      <IncidentList key={tab} state={tab} banner={banner} onCloseIncident={setClosingIncident} />
    );
  }

  const header = (
    <Header leading="menu" title="Analyst Console">
      <SegmentedControl options={listTabs(draftPage?.totalCount)} value={tab} onChange={setTab} />
    </Header>
  );
  const mainAction =
    tab === 'content' ? (
      <FindDestinationButton />
    ) : (
      <Button
        label="New incident"
        icon="plus"
        onPress={() => navigation.navigate('IncidentEditor')}
      />
    );

  return (
    <Screen header={header} footer={isOnline && mainAction}>
      {renderTab()}
      {closingIncident && (
        <CloseIncidentSheet
          incident={closingIncident}
          onDismiss={() => setClosingIncident(undefined)}
        />
      )}
    </Screen>
  );
}
