import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '../../../api/generated/types.gen';
import { Button } from '../../../components/Button';
import { SectionLabel } from '../../../components/SectionLabel';
import { VirtualList } from '../../../components/VirtualList';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useNextPageLoader } from '../../../hooks/useNextPageLoader';
import { useTimeZone } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { insertDayHeadings, type AlertListItem } from '../listItems';
import type { AlertListQuery } from '../useAlertList';
import { AlertRow } from './AlertRow';

const getItemKey = (item: AlertListItem) => (typeof item === 'string' ? item : item.id);
const getItemType = (item: AlertListItem) => (typeof item === 'string' ? 'heading' : 'alert');

function renderItem({ item }: { item: AlertListItem }) {
  return (
    <View style={styles.item}>
      {typeof item === 'string' ? <SectionLabel>{item}</SectionLabel> : <AlertRow alert={item} />}
    </View>
  );
}

interface AlertListProps {
  alerts: Alert[];
  query: AlertListQuery;
  header: ReactElement | null;
}

export function AlertList({ alerts, query, header }: AlertListProps) {
  const timeZone = useTimeZone();
  const now = useCurrentTime();
  const loadNextPage = useNextPageLoader(query);
  const items = useMemo(() => insertDayHeadings(alerts, timeZone, now), [alerts, timeZone, now]);

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      onEndReached={loadNextPage}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.item}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label="Show earlier alerts"
            variant="link"
            isBusy={query.isFetching}
            onPress={loadNextPage}
          />
        ) : null
      }
      onRefresh={query.refetch}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.cardGap } });
