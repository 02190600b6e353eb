import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme';
import { useLocation } from '../../location/useLocation';
import { AlertStatusLine } from '../../notifications/AlertStatusLine';
import { describeLocation } from '../locationStatus';

export function LocationLine({ countryName }: { countryName: string | undefined }) {
  const { colors } = useTheme();
  const location = useLocation();
  const iconColor = location.storedLocation ? colors.emergency : colors.outline;

  return (
    <Row justify="space-between" style={styles.line}>
      <Row gap={2} style={styles.location}>
        <Icon name="map-marker" size={16} color={iconColor} />
        <Text variant="metadata" numberOfLines={2} style={styles.label}>
          {describeLocation(location, countryName)}
        </Text>
      </Row>
      <AlertStatusLine />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The status line's touch target already keeps it apart from the card below.
  line: { paddingHorizontal: 4, marginBottom: -8 },
  location: { flex: 1, minWidth: '35%' },
  label: { flex: 1 },
});
