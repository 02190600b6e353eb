import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { useState } from 'react';
import { Button } from '../../../src/components/Button';
import { Sheet } from '../../../src/components/Sheet';
import { formatInZone } from '../../../src/format/time';
import type { DateTimePickerProps } from '../../../src/services/dateTimePicker';

export function DateTimePicker({
  title,
  initialValue,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [localTime, setLocalTime] = useState(
    formatInZone(initialValue, timeZone, "yyyy-MM-dd'T'HH:mm"),
  );
  const doneButton = (
    <Button
      label="Done"
      isDisabled={!localTime}
      onPress={() => onConfirm(fromZonedTime(localTime, timeZone))}
    />
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={doneButton}>
      <input
        type="datetime-local"
        aria-label="Date and time"
        value={localTime}
        onChange={(event) => setLocalTime(event.target.value)}
        style={{ padding: 14, fontSize: 16 }}
      />
    </Sheet>
  );
}
