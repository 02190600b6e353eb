import { Pressable } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

/** One button that confirms 14 March 2026, 22:30 UTC. */
export function FakeDateTimePicker({ onConfirm }: DateTimePickerProps) {
  return (
    <Pressable
      role="button"
      aria-label="Pick 14 Mar 22:30 UTC"
      onPress={() => onConfirm(new Date('2026-03-14T22:30:00.000Z'))}
    />
  );
}
