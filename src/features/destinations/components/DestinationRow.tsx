import { StyleSheet } from 'react-native';
import { Flag } from '../../../components/Flag';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { RiskChip } from '../../../components/RiskChip';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { describeLevel } from '../../../format/levels';
import { useTheme } from '../../../theme';
import type { Destination } from '../destination';

const OFFLINE_LABEL = 'Available offline';

interface DestinationRowProps {
  destination: Destination;
  isAvailableOffline?: boolean;
  onPress: () => void;
}

export function DestinationRow({ destination, isAvailableOffline, onPress }: DestinationRowProps) {
  const { colors } = useTheme();
  const { kind, countryCode, name, parentName, riskLevel } = destination;
  const labelParts = [
    name,
    parentName,
    describeLevel(riskLevel),
    isAvailableOffline && OFFLINE_LABEL,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join('. ')}
      onPress={onPress}
      style={styles.row}
    >
      <Flag countryCode={countryCode} />
      <Column flex={1}>
        <Text variant="bodyStrong">{name}</Text>
        {(kind === 'city' || !isAvailableOffline) && <Text variant="metadata">{parentName}</Text>}
        {isAvailableOffline && (
          <Row gap={3}>
            <Icon name="check-circle-outline" size={14} color={colors.secondaryText} />
            <Text variant="metadata" style={styles.offlineLabel}>
              {OFFLINE_LABEL}
            </Text>
          </Row>
        )}
      </Column>
      <RiskChip level={riskLevel} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 10 },
  offlineLabel: { flexShrink: 1 },
});
