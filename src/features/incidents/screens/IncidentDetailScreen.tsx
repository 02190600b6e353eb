import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import {
  QueryFallback,
  StaleDataBanner,
  useFetchTime,
} from '../../../components/states/QueryState';
import { Text } from '../../../components/Text';
import type { ScreenProps } from '../../../navigation/routes';
import { useIsOnline } from '../../../store/hooks';
import { useAccount } from '../../account/AccountProvider';
import { ALERTS_URL } from '../../alerts/endpoints';
import { useMarkAlertRead } from '../../alerts/useMarkAlertRead';
import { CallAssistanceButton } from '../../assistance/CallAssistanceButton';
import { IncidentHeading } from '../components/IncidentHeading';
import { IncidentOverview } from '../components/IncidentOverview';
import { IncidentSkeleton } from '../components/IncidentSkeleton';
import { LocationCard } from '../components/LocationCard';
import { UpdatesCard } from '../components/UpdatesCard';
import { getIncidentUrl } from '../endpoints';
import { useLatestIncident } from '../useLatestIncident';

export function IncidentDetailScreen({ route }: ScreenProps<'IncidentDetail'>) {
  const { incidentId, push } = route.params;
  const { entitlements } = useAccount();
  const isOnline = useIsOnline();
  const { query, incident, isAlertCopy } = useLatestIncident(incidentId);
  const fetchTime = useFetchTime(isAlertCopy ? ALERTS_URL : getIncidentUrl(incidentId));
  const isPushNewer = push !== undefined && push.revision > (incident?.revision ?? 0);
  useMarkAlertRead(incident?.alert ?? null);

  function renderOverview() {
    if (isPushNewer) {
      return (
        <>
          <StaleDataBanner query={query} />
          <IncidentHeading
            title={push.title}
            threatLevel={push.status === 'closed' ? undefined : push.threatLevel}
          />
          <Card title="Latest alert">
            <Text selectable>{push.body}</Text>
          </Card>
        </>
      );
    }
    if (!incident) return <QueryFallback query={query} skeleton={<IncidentSkeleton />} />;
    return (
      <>
        <StaleDataBanner query={query} updatedAt={fetchTime} />
        <IncidentOverview incident={incident} isDistanceCurrent={isOnline && !query.error} />
      </>
    );
  }

  return (
    <Screen
      header={<Header leading="back" />}
      footer={entitlements.assistance && <CallAssistanceButton />}
    >
      <ScrollContent key={incidentId} onRefresh={query.refetch}>
        {renderOverview()}
        {incident && (
          <>
            <Card title={isPushNewer ? 'Facts before this alert' : 'Facts'}>
              <Text selectable>{incident.facts}</Text>
            </Card>
            <LocationCard incident={incident} />
            {incident.revisions.length > 1 && <UpdatesCard revisions={incident.revisions} />}
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
