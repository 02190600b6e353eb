import { useNavigation } from '@react-navigation/native';
import type { Country } from '../../../api/generated/types.gen';
import { Accordion } from '../../../components/Accordion';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../format/text';
import { IncidentCard } from '../../incidents/components/IncidentCard';
import { sortBySeverity } from '../../incidents/severity';

export function ActiveIncidents({ country }: { country: Country }) {
  const navigation = useNavigation();
  const { activeIncidentCount } = country;
  // The closed accordion names the first incident, which must be the most severe.
  const activeIncidents = sortBySeverity(country.activeIncidents);

  return (
    <ListCard>
      <Accordion
        title={formatCount(activeIncidentCount, 'active incident')}
        summary={activeIncidents[0]?.title}
        leading={<IconTile name="alert-outline" tone="danger" />}
      >
        {activeIncidents.map((incident) => (
          <IncidentCard
            key={incident.id}
            isOutlined
            incident={incident}
            onPress={() => navigation.navigate('IncidentDetail', { incidentId: incident.id })}
          />
        ))}
        {activeIncidentCount > activeIncidents.length && (
          <Text variant="metadata">These are the latest {activeIncidents.length}.</Text>
        )}
      </Accordion>
    </ListCard>
  );
}
