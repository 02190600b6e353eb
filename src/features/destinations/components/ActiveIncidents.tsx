import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { Country } from '../../../api/generated/types.gen';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../format/text';
import { radii, useTheme } from '../../../theme';
import { IncidentCard } from '../../incidents/components/IncidentCard';
import { Accordion } from './Accordion';

export function ActiveIncidents({ country }: { country: Country }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { activeIncidentCount } = country;
  // The closed accordion names the first incident, which must be the most severe.
  const activeIncidents = [...country.activeIncidents].sort(
    (first, second) => second.threatLevel - first.threatLevel,
  );

  return (
    <ListCard>
      <Accordion
        title={formatCount(activeIncidentCount, 'active incident')}
        summary={activeIncidents[0]?.title}
        leading={<IconTile name="alert-outline" tone="danger" />}
      >
        {activeIncidents.map((incident) => (
          <View key={incident.id} style={[styles.outline, { borderColor: colors.divider }]}>
            <IncidentCard
              incident={incident}
              onPress={() => navigation.navigate('IncidentDetail', { incidentId: incident.id })}
            />
          </View>
        ))}
        {activeIncidentCount > activeIncidents.length && (
          <Text variant="metadata">These are the latest {activeIncidents.length}.</Text>
        )}
      </Accordion>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: 1, borderRadius: radii.alertCard + 1 },
});
