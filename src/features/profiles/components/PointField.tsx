import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CitySummary, Coordinates } from '../../../api/generated/types.gen';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatCoordinates } from '../../../format/coordinates';
import { radii, useTheme } from '../../../theme';
import { DestinationPickerSheet } from '../../destinations/components/DestinationPickerSheet';
import { useListCitiesQuery } from '../../destinations/endpoints';
import { PointPicker } from '../../map/components/PointPicker';

function CityPickerSheet({
  onSelect,
  onClose,
}: {
  onSelect: (city: CitySummary) => void;
  onClose: () => void;
}) {
  const { data: cities } = useListCitiesQuery(undefined, { refetchOnMountOrArgChange: false });

  function selectCity(cityId: string) {
    const city = cities?.items.find(({ id }) => id === cityId);
    if (city) onSelect(city);
    onClose();
  }

  return (
    <DestinationPickerSheet
      title="Choose a city"
      kinds={['city']}
      onSelect={({ id }) => selectCity(id)}
      onClose={onClose}
    />
  );
}

interface PointFieldProps {
  point: Coordinates | null;
  radiusKm: number;
  error?: string;
  onChange: (point: Coordinates) => void;
}

/** A point tapped on the map or taken from a city. The city list needs neither sight nor a map. */
export function PointField({ point, radiusKm, error, onChange }: PointFieldProps) {
  const { colors } = useTheme();
  const [isCityPickerOpen, setIsCityPickerOpen] = useState(false);

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface },
        error !== undefined && { boxShadow: `0 0 0 1px ${colors.error}` },
      ]}
    >
      <Row style={styles.caption}>
        {error === undefined ? (
          <Text variant="metadata" style={styles.captionText}>
            {point ? formatCoordinates(point) : 'Tap the map to set the centre'}
          </Text>
        ) : (
          <Text role="alert" variant="metadata" color={colors.error} style={styles.captionText}>
            {error}
          </Text>
        )}
        <Button variant="link" label="Choose a city" onPress={() => setIsCityPickerOpen(true)} />
      </Row>
      <PointPicker point={point} radiusKm={radiusKm} onChange={onChange} />
      {isCityPickerOpen && (
        <CityPickerSheet
          onSelect={({ lat, lon }) => onChange({ lat, lon })}
          onClose={() => setIsCityPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  caption: { paddingHorizontal: 14 },
  captionText: { flex: 1 },
});
