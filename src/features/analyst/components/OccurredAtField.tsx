import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Field } from '../../../components/form/Field';
import { useInputBoxStyle } from '../../../components/form/Input';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatInZone, formatLocalTime } from '../../../format/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useServices } from '../../../services/DeviceServices';
import { useTimeZone } from '../../../store/hooks';
import { useTheme } from '../../../theme';

const LABEL = 'Occurred at';

interface OccurredAtFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function OccurredAtField({ value, onChange }: OccurredAtFieldProps) {
  const { colors } = useTheme();
  const { DateTimePicker } = useServices();
  const timeZone = useTimeZone();
  const boxStyle = useInputBoxStyle();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const localTime = formatLocalTime(value, timeZone);
  const utcTime = formatInZone(value, 'UTC', "d MMM HH:mm 'UTC'");
  const isInFuture = new Date(value) > useCurrentTime();

  return (
    <Field label={LABEL}>
      <Touchable
        aria-label={`${LABEL}: ${localTime}, ${utcTime}`}
        onPress={() => setIsPickerOpen(true)}
        style={boxStyle}
      >
        <Icon name="clock-outline" color={colors.secondaryText} />
        <Column flex={1} style={styles.times}>
          <Text>{localTime}</Text>
          <Text variant="metadata">{utcTime}</Text>
        </Column>
        <Icon name="chevron-down" color={colors.secondaryText} />
      </Touchable>
      {isInFuture && (
        <Banner tone="caution" icon="clock-alert-outline" message="This time is in the future." />
      )}
      {isPickerOpen && (
        <DateTimePicker
          title={LABEL}
          initialValue={new Date(value)}
          timeZone={timeZone}
          onConfirm={(time) => {
            setIsPickerOpen(false);
            onChange(time.toISOString());
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ times: { paddingVertical: 8 } });
