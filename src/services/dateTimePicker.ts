/** The picker is open while it is rendered, and ends with one call of `onConfirm` or `onCancel`. */
export interface DateTimePickerProps {
  title: string;
  initialValue: Date;
  /** The IANA zone in which the user reads and chooses the time. */
  timeZone: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
