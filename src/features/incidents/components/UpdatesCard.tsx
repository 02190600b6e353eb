import { View } from 'react-native';
import type { IncidentRevision } from '../../../api/generated/types.gen';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { TimelineEntry } from '../../../components/Timeline';
import { formatLocalTime } from '../../../format/time';
import { useTimeZone } from '../../../store/hooks';
import { describeRevision } from '../revisions';

/** `revisions` are newest first. */
export function UpdatesCard({ revisions }: { revisions: IncidentRevision[] }) {
  const timeZone = useTimeZone();
  return (
    <Card title="Updates">
      <View>
        {revisions.map((entry, index) => (
          <TimelineEntry key={entry.revision} isLast={index === revisions.length - 1}>
            <Text variant="metadata">{formatLocalTime(entry.publishedAt, timeZone)}</Text>
            <Text variant="bodyStrong">{describeRevision(entry, revisions[index + 1])}</Text>
            {entry.updateNote !== null && <Text selectable>{entry.updateNote}</Text>}
          </TimelineEntry>
        ))}
      </View>
    </Card>
  );
}
