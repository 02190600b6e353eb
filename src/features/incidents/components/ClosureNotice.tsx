import type { IncidentSummary } from '../../../api/generated/types.gen';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatLocalTime } from '../../../format/time';
import { useTimeZone } from '../../../store/hooks';
import { useTheme } from '../../../theme';
import { describeClosure } from '../status';

const NOTICE_BY_REASON = {
  resolved: { title: 'This incident is resolved', icon: 'check-circle-outline', tone: 'success' },
  retracted: { title: 'This report was withdrawn', icon: 'undo-variant', tone: 'primary' },
} as const;

interface ClosureNoticeProps {
  incident: IncidentSummary;
  note?: string | null;
}

export function ClosureNotice({
  incident: { closureReason, updatedAt },
  note,
}: ClosureNoticeProps) {
  const timeZone = useTimeZone();
  const { title, icon, tone } = NOTICE_BY_REASON[closureReason ?? 'resolved'];
  const { fill, text } = useTheme().tones[tone];

  return (
    <Card style={{ backgroundColor: fill }}>
      <Row gap={12}>
        <Icon name={icon} size={28} color={text} />
        <Column flex={1}>
          <Text variant="cardTitle" color={text}>
            {title}
          </Text>
          <Text variant="metadata" color={text}>
            {describeClosure(closureReason)} {formatLocalTime(updatedAt, timeZone)}
          </Text>
        </Column>
      </Row>
      {note ? <Text>{note}</Text> : null}
    </Card>
  );
}
