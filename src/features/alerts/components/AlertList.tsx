import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '../../../api/generated/types.gen';
import { Button } from '../../../components/Button';
import { useScrollProps } from '../../../components/ScrollContent';
import { SectionLabel } from '../../../components/SectionLabel';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useTimeZone } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { insertDayHeadings, type AlertListItem } from '../listItems';
import type { AlertListQuery } from '../useAlertList';
import { useNextPageLoader } from '../useNextPageLoader';
import { AlertRow } from './AlertRow';

/** FlashList's default holds the first visible row in position, which hides a new alert above it. */
const SCROLL_ANCHORING = { disabled: true };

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
  const scrollProps = useScrollProps(query.refetch);
  const loadNextPage = useNextPageLoader(query);
  const items = useMemo(() => insertDayHeadings(alerts, timeZone, now), [alerts, timeZone, now]);

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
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
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.cardGap } });
