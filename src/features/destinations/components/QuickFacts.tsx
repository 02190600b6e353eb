import type { City } from '../../../api/generated/types.gen';
import { Button } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatClockTime, isTimeZoneSupported } from '../../../format/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useWrappingStyle } from '../../../hooks/useWrappingStyle';
import { useTheme } from '../../../theme';

const MIN_FACT_WIDTH = 60;

function Fact({ icon, value, label }: { icon: IconName; value: string; label: string }) {
  const { colors } = useTheme();
  const widthStyle = useWrappingStyle(MIN_FACT_WIDTH);
  return (
    <Column accessible align="center" style={widthStyle}>
      <Icon name={icon} color={colors.primary} />
      <Text variant="bodyStrong">{value}</Text>
      <Text variant="metadata" align="center">
        {label}
      </Text>
    </Column>
  );
}

export function QuickFacts({ city }: { city: City }) {
  const now = useCurrentTime();
  const { dialNumber } = useOpenLink();
  const { timeZone, emergencyNumbers, mainAirportCode, currencyCode } = city;
  const [emergency] = emergencyNumbers;

  return (
    <>
      <Row wrap align="flex-start">
        {isTimeZoneSupported(timeZone) && (
          <Fact icon="clock-outline" value={formatClockTime(now, timeZone)} label="Local time" />
        )}
        {mainAirportCode && <Fact icon="airplane" value={mainAirportCode} label="Airport" />}
        {currencyCode && <Fact icon="cash" value={currencyCode} label="Currency" />}
      </Row>
      {emergency && (
        <Button
          label={`${emergency.service}: ${emergency.number}`}
          accessibilityLabel={`Call ${emergency.service}, ${emergency.number}`}
          icon="phone"
          variant="danger"
          isCompact
          onPress={() => dialNumber(emergency.number)}
        />
      )}
    </>
  );
}
