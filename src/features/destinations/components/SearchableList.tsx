import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Divider } from 'react-native-paper';
import { EmptyState } from '../../../components/states/EmptyState';
import type { Destination } from '../destination';
import { useSearchResults } from '../useDestinations';
import { useScrollReset } from '../useScrollReset';
import { DestinationRow } from './DestinationRow';
import { SearchInput } from './SearchInput';

interface SearchableListProps {
  searchLabel: string;
  destinations: Destination[];
  onSelect: (destination: Destination) => void;
}

/** A search box above its results, for a full-height Sheet. */
export function SearchableList({ searchLabel, destinations, onSelect }: SearchableListProps) {
  const [searchText, setSearchText] = useState('');
  const results = useSearchResults(destinations, searchText);
  const listRef = useScrollReset<Destination>(searchText);

  return (
    <>
      <SearchInput label={searchLabel} value={searchText} onChange={setSearchText} />
      <FlashList
        ref={listRef}
        data={results}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DestinationRow destination={item} onPress={() => onSelect(item)} />
        )}
        ItemSeparatorComponent={RowDivider}
        ListEmptyComponent={
          <EmptyState
            icon="map-search-outline"
            title="No match"
            message="Check the spelling, or try another name."
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

/** Keeps FlashList's separator props from reaching Divider's view. */
function RowDivider() {
  return <Divider />;
}
