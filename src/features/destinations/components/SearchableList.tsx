import { useState } from 'react';
import { SearchInput } from '../../../components/form/SearchInput';
import { EmptyState } from '../../../components/states/EmptyState';
import { VirtualList } from '../../../components/VirtualList';
import type { Destination } from '../destination';
import { useSearchResults } from '../useDestinations';
import { DestinationRow } from './DestinationRow';

interface SearchableListProps {
  searchLabel: string;
  destinations: Destination[];
  onSelect: (destination: Destination) => void;
}

/** A search box above its results, for a full-height Sheet. */
export function SearchableList({ searchLabel, destinations, onSelect }: SearchableListProps) {
  const [searchText, setSearchText] = useState('');
  const results = useSearchResults(destinations, searchText);

  return (
    <>
      <SearchInput label={searchLabel} value={searchText} onChange={setSearchText} />
      <VirtualList
        scrollResetKey={searchText}
        data={results}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DestinationRow destination={item} onPress={() => onSelect(item)} />
        )}
        hasDividers
        ListEmptyComponent={
          <EmptyState
            icon="map-search-outline"
            title="No match"
            message="Check the spelling, or try another name."
          />
        }
        // The Sheet has the padding.
        contentContainerStyle={undefined}
      />
    </>
  );
}
