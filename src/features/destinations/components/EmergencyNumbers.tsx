import { StyleSheet } from 'react-native';
import type { EmergencyNumber } from '../../../api/generated/types.gen';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { radii, useTheme } from '../../../theme';

function CallButton({ service, number }: EmergencyNumber) {
  const { fill, text } = useTheme().tones.danger;
  const { dialNumber } = useOpenLink();
  return (
    <Touchable
      hasRipple
      aria-label={`Call ${service}, ${number}`}
      onPress={() => dialNumber(number)}
      style={[styles.button, { backgroundColor: fill }]}
    >
      <Icon name="phone" color={text} />
      <Column style={styles.labels}>
        <Text variant="cardTitle" color={text}>
          {number}
        </Text>
        <Text variant="metadata" color={text}>
          {service}
        </Text>
      </Column>
    </Touchable>
  );
}

export function EmergencyNumbers({ numbers }: { numbers: EmergencyNumber[] }) {
  return (
    <Card title="Emergency numbers">
      {numbers.length === 0 ? (
        <Text>
          We have no emergency number for this destination. Ask your host or employer whom to call
          before you travel.
        </Text>
      ) : (
        <Row wrap align="stretch">
          {numbers.map(({ service, number }) => (
            <CallButton key={`${service}/${number}`} service={service} number={number} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  labels: { flexShrink: 1 },
});
