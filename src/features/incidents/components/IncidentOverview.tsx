import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatDistance } from '../../../format/text';
import { formatLocalTime } from '../../../format/time';
import { useTimeZone } from '../../../store/hooks';
import { useTheme } from '../../../theme';
import { describeIncidentStatus } from '../status';
import type { IncidentDetails } from '../useLatestIncident';
import { ClosureNotice } from './ClosureNotice';
import { IncidentHeading } from './IncidentHeading';

const NO_BREAK_SPACE = '\u00A0';

function AdviceCard({ incident }: { incident: IncidentDetails }) {
  const { colors, getLevelColors } = useTheme();
  const { fill, text } = getLevelColors(incident.threatLevel);

  if (incident.status === 'closed') {
    return (
      <Card title="Earlier advice">
        <Text color={colors.secondaryText}>{incident.advice}</Text>
      </Card>
    );
  }
  return (
    <Card style={{ backgroundColor: fill }}>
      <Text role="heading" variant="cardTitle" color={text}>
        Advice
      </Text>
      <Text selectable>{incident.advice}</Text>
    </Card>
  );
}

interface IncidentOverviewProps {
  incident: IncidentDetails;
  isDistanceCurrent: boolean;
}

/** The top of Incident Detail: the closure, title, relevance and advice. */
export function IncidentOverview({ incident, isDistanceCurrent }: IncidentOverviewProps) {
  const timeZone = useTimeZone();
  const { alert, distanceKm } = incident;
  const isClosed = incident.status === 'closed';
  const timeText = formatLocalTime(incident.occurredAt, timeZone).replaceAll(' ', NO_BREAK_SPACE);
  const relevanceText = [
    isDistanceCurrent && distanceKm !== null && `${formatDistance(distanceKm)} from you`,
    alert?.profileName && `Matched your profile “${alert.profileName}”`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      {isClosed && <ClosureNotice incident={incident} note={incident.revisions[0]?.updateNote} />}
      <IncidentHeading
        title={incident.title}
        threatLevel={isClosed ? undefined : incident.threatLevel}
        statusText={describeIncidentStatus(incident, timeZone)}
      >
        <Column gap={2}>
          <Text variant="metadata">
            {incident.locationLabel} · {timeText}
          </Text>
          {relevanceText !== '' && <Text variant="metadata">{relevanceText}</Text>}
        </Column>
      </IncidentHeading>
      <AdviceCard incident={incident} />
    </>
  );
}
