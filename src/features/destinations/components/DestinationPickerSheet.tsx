import { ScrollView } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { QueryFallback } from '../../../components/states/QueryState';
import { Skeleton, SkeletonRows } from '../../../components/states/Skeleton';
import type { Destination } from '../destination';
import { useDestinations } from '../useDestinations';
import { SearchableList } from './SearchableList';

const PLURAL_BY_KIND = { country: 'countries', city: 'cities' };

interface DestinationPickerSheetProps {
  title: string;
  kinds: Destination['kind'][];
  /** The caller closes the sheet. */
  onSelect: (destination: Destination) => void;
  onClose: () => void;
}

export function DestinationPickerSheet({
  title,
  kinds,
  onSelect,
  onClose,
}: DestinationPickerSheetProps) {
  const { destinations, query } = useDestinations({
    includesCountries: kinds.includes('country'),
    includesCities: kinds.includes('city'),
  });
  const searchLabel = `Search ${kinds.map((kind) => PLURAL_BY_KIND[kind]).join(' and ')}`;

  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      {destinations ? (
        <SearchableList searchLabel={searchLabel} destinations={destinations} onSelect={onSelect} />
      ) : (
        <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
          <QueryFallback
            query={query}
            skeleton={
              <Skeleton>
                <SkeletonRows rowCount={6} />
              </Skeleton>
            }
          />
        </ScrollView>
      )}
    </Sheet>
  );
}
