import { StyleSheet, View } from 'react-native';
import type { City } from '../../../api/generated/types.gen';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatClockTime } from '../../../format/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { MIN_TOUCH_SIZE, useTheme } from '../../../theme';

interface FactProps {
  icon: IconName;
  value: string;
  label: string;
  /** Makes the fact a button that dials `value`. */
  isPhoneNumber?: boolean;
}

function Fact({ icon, value, label, isPhoneNumber }: FactProps) {
  const { colors } = useTheme();
  const { dialNumber } = useOpenLink();
  const content = (
    <>
      <Icon name={icon} color={colors.primary} />
      <Text
        variant="bodyStrong"
        color={isPhoneNumber ? colors.primary : colors.text}
        align="center"
        style={isPhoneNumber && styles.phoneNumber}
      >
        {value}
      </Text>
      <Text variant="metadata" align="center">
        {label}
      </Text>
    </>
  );

  return isPhoneNumber ? (
    <Touchable
      aria-label={`Call ${label}, ${value}`}
      onPress={() => dialNumber(value)}
      style={styles.fact}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.fact}>
      {content}
    </View>
  );
}

export function QuickFacts({ city }: { city: City }) {
  const now = useCurrentTime();
  const { timeZone, emergencyNumbers, mainAirportCode, currencyCode } = city;
  const [emergencyNumber] = emergencyNumbers;

  return (
    <Row wrap align="flex-start" gap={4}>
      <Fact icon="clock-outline" value={formatClockTime(now, timeZone)} label="Local time" />
      {emergencyNumber && (
        <Fact
          icon="phone-alert-outline"
          value={emergencyNumber.number}
          label={emergencyNumber.service}
          isPhoneNumber
        />
      )}
      {mainAirportCode && <Fact icon="airplane" value={mainAirportCode} label="Airport" />}
      {currencyCode && <Fact icon="cash" value={currencyCode} label="Currency" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', alignItems: 'center' },
  phoneNumber: { textDecorationLine: 'underline' },
});
