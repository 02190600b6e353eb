import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import type { DateTimePickerProps } from '../dateTimePicker';

function IosPicker({ title, initialValue, timeZone, onConfirm, onCancel }: DateTimePickerProps) {
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(value)} />}
    >
      <Column align="center">
        <SystemPicker
          testID="date-time-picker"
          mode="datetime"
          display="spinner"
          value={value}
          timeZoneName={timeZone}
          onValueChange={(_event, date) => setValue(date)}
        />
      </Column>
    </Sheet>
  );
}

/**
 * Android has no combined picker, so a time dialog follows a date dialog. This uses the imperative
 * API because the library's component resets its dialog whenever a callback's identity changes.
 */
function AndroidPicker({ initialValue, timeZone, onConfirm, onCancel }: DateTimePickerProps) {
  const [chosenDate, setChosenDate] = useState<Date>();
  const mode = chosenDate ? 'time' : 'date';

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: chosenDate ?? initialValue,
      timeZoneName: timeZone,
      is24Hour: true,
      onValueChange: (_event, date) => (mode === 'date' ? setChosenDate(date) : onConfirm(date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function DateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}
