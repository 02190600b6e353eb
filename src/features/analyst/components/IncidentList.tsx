import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnalystIncident, IncidentState } from '../../../api/generated/types.gen';
import { Column } from '../../../components/Layout';
import { ScrollContent } from '../../../components/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { StaleDataBanner } from '../../../components/states/QueryState';
import { CardListSkeleton } from '../../../components/states/Skeleton';
import { VirtualList } from '../../../components/VirtualList';
import { formatNumber } from '../../../format/text';
import { useNextPageLoader } from '../../../hooks/useNextPageLoader';
import { usePolling } from '../../../hooks/usePolling';
import { spacing } from '../../../theme';
import { IncidentCard } from '../../incidents/components/IncidentCard';
import { useListAnalystIncidentsInfiniteQuery } from '../endpoints';
import { ConsoleFallback } from './ConsoleFallback';
import { DraftCard } from './DraftCard';
import { ReportCard } from './ReportCard';

const EMPTY_STATES = {
  live: {
    icon: 'shield-check-outline',
    title: 'No live incidents',
    message: 'When something happens, start with New incident.',
  },
  draft: {
    icon: 'file-document-edit-outline',
    title: 'No drafts waiting',
    message: 'Save a new incident as a draft while you confirm the facts.',
  },
  closed: {
    icon: 'archive-outline',
    title: 'No closed incidents',
    message: 'Close a live incident once it is over, and it moves here.',
  },
} as const;

function CardSeparator() {
  return <View style={styles.separator} />;
}

interface IncidentListProps {
  state: IncidentState;
  /** Shown under the first incident. */
  banner?: ReactNode;
  onCloseIncident: (incident: AnalystIncident) => void;
}

/** The latest live incident always shows its report. A tap shows the report of any other. */
export function IncidentList({ state, banner, onCloseIncident }: IncidentListProps) {
  const query = useListAnalystIncidentsInfiniteQuery(state, usePolling());
  const loadNextPage = useNextPageLoader(query);
  const [expandedId, setExpandedId] = useState<string>();
  if (!query.data) return <ConsoleFallback query={query} skeleton={<CardListSkeleton />} />;

  const incidents = query.data.pages.flatMap((page) => page.items);
  const staleBanner = <StaleDataBanner query={query} />;
  if (incidents.length === 0) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        {staleBanner}
        {banner}
        <EmptyState {...EMPTY_STATES[state]} />
      </ScrollContent>
    );
  }

  function renderCard(incident: AnalystIncident, index: number) {
    if (state === 'draft') return <DraftCard draft={incident} />;
    if (incident.id === expandedId || (state === 'live' && index === 0)) {
      return <ReportCard incident={incident} onCloseIncident={() => onCloseIncident(incident)} />;
    }
    return (
      <IncidentCard
        incident={incident}
        trailingText={`${formatNumber(incident.alertedCount)} alerted`}
        onPress={() => setExpandedId(incident.id)}
      />
    );
  }

  return (
    <>
      {query.error && <View style={styles.staleBanner}>{staleBanner}</View>}
      <VirtualList
        data={incidents}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <Column gap={spacing.cardGap}>
            {renderCard(item, index)}
            {index === 0 && banner}
          </Column>
        )}
        ItemSeparatorComponent={CardSeparator}
        ListFooterComponent={query.isFetchingNextPage ? <CardListSkeleton cardCount={1} /> : null}
        ListFooterComponentStyle={styles.footer}
        onEndReached={loadNextPage}
        onRefresh={query.refetch}
      />
    </>
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.cardGap },
  staleBanner: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.cardGap },
  footer: { paddingTop: spacing.cardGap },
});
