import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatRecentTime } from '../../../format/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useTimeZone } from '../../../store/hooks';
import { useTheme } from '../../../theme';
import { useLocation } from '../../location/useLocation';

export function LocationOffRow() {
  const { colors } = useTheme();
  const { enableLocation } = useLocation();
  return (
    <Row justify="space-between" wrap>
      <Text variant="bodyStrong" color={colors.secondaryText}>
        Location off
      </Text>
      <Button
        variant="link"
        label="Turn on"
        accessibilityLabel="Turn on location"
        onPress={enableLocation}
      />
    </Row>
  );
}

/** Where the server last saw the user, which stays the departure city until the app is opened again. */
export function LastLocationNote() {
  const { colors } = useTheme();
  const { storedLocation } = useLocation();
  const timeZone = useTimeZone();
  const now = useCurrentTime();
  const details = storedLocation && [
    storedLocation.nearestCity?.name,
    formatRecentTime(storedLocation.capturedAt, timeZone, now),
  ];

  return (
    <Column gap={2}>
      <Text variant="metadata" color={colors.text}>
        {details
          ? `Last location: ${details.filter(Boolean).join(', ')}`
          : 'No location shared yet'}
      </Text>
      <Text variant="metadata">Open Farwatch on arrival to update it.</Text>
    </Column>
  );
}
