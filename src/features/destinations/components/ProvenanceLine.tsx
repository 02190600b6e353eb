import type { Provenance } from '../../../api/generated/types.gen';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../format/time';

/** Says where a section or a level comes from, and when. */
export function ProvenanceLine({ provenance: { source, date } }: { provenance: Provenance }) {
  return <Text variant="metadata">{date ? `${source}, ${formatDate(date)}` : source}</Text>;
}
