export const FakeDateTimePicker = () => null;
