import { skipToken } from '@reduxjs/toolkit/query/react';
import { Header } from '../../../components/Header';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../../components/states/Skeleton';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetCurrentIncidentQuery } from '../endpoints';
import { ConsoleFallback } from '../components/ConsoleFallback';
import { IncidentForm } from '../components/IncidentForm';

const FIELD_HEIGHTS = [52, 58, 104, 104, 190];

function FormSkeleton() {
  return (
    <Skeleton>
      {FIELD_HEIGHTS.map((height, index) => (
        <Column key={index} gap={10}>
          <SkeletonBlock width="30%" />
          <SkeletonBlock height={height} />
        </Column>
      ))}
    </Skeleton>
  );
}

export function IncidentEditorScreen({ route }: ScreenProps<'IncidentEditor'>) {
  const incidentId = route.params?.incidentId;
  const query = useGetCurrentIncidentQuery(incidentId ?? skipToken);
  if (!incidentId || query.data) return <IncidentForm initialIncident={query.data} />;

  return (
    <Screen header={<Header leading="close" title="Edit incident" />}>
      <ConsoleFallback query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
