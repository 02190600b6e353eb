import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { IncidentSummary } from '../../../api/generated/types.gen';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatCoordinates } from '../../../format/coordinates';
import { spacing } from '../../../theme';
import { MiniMap } from '../../map/components/MiniMap';

export function LocationCard({ incident }: { incident: IncidentSummary }) {
  const navigation = useNavigation();
  const { id: incidentId, lat, lon, threatLevel, status } = incident;

  return (
    <Card style={styles.card}>
      <MiniMap lat={lat} lon={lon} threatLevel={threatLevel} isClosed={status === 'closed'} />
      <Row justify="space-between" wrap style={styles.footer}>
        <Text selectable variant="metadata">
          {formatCoordinates(incident)}
        </Text>
        <Button
          label="Show on map"
          variant="link"
          onPress={() => navigation.navigate('IncidentOnMap', { incidentId })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: 2 },
});
