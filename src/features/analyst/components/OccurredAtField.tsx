import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Field } from '../../../components/form/Field';
import { PickerButton } from '../../../components/form/PickerButton';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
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
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const localTime = formatLocalTime(value, timeZone);
  const utcTime = formatInZone(value, 'UTC', "d MMM HH:mm 'UTC'");
  const isInFuture = new Date(value) > useCurrentTime();

  return (
    <Field label={LABEL}>
      <PickerButton
        label={`${LABEL}: ${localTime}, ${utcTime}`}
        leading={<Icon name="clock-outline" color={colors.secondaryText} />}
        onPress={() => setIsPickerOpen(true)}
      >
        <Text>{localTime}</Text>
        <Text variant="metadata">{utcTime}</Text>
      </PickerButton>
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
