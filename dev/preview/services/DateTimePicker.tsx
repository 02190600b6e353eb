export const DateTimePicker = () => null;
