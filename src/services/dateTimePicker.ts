export interface DateTimePickerProps {
  value: Date;
}
