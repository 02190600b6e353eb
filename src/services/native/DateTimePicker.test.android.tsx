import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const props = {
  title: 'Occurred at',
  initialValue: new Date('2027-03-14T06:12:00Z'),
  timeZone: 'Asia/Tokyo',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};
const pickedDate = new Date('2027-03-13T06:12:00Z');
const pickedTime = new Date('2027-03-13T09:30:00Z');

function submitDialog(value: Date) {
  const event = { nativeEvent: { timestamp: value.getTime(), utcOffset: 540 } };
  act(() => openDialog.mock.lastCall?.[0].onValueChange?.(event, value));
}

beforeEach(() => jest.clearAllMocks());

it('opens the time dialog on the picked date', () => {
  render(<DateTimePicker {...props} />);

  submitDialog(pickedDate);

  expect(openDialog.mock.calls).toMatchObject([
    [{ mode: 'date', value: props.initialValue, timeZoneName: 'Asia/Tokyo' }],
    [{ mode: 'time', value: pickedDate, timeZoneName: 'Asia/Tokyo' }],
  ]);
});

it('confirms once, after both dialogs', () => {
  render(<DateTimePicker {...props} />);

  submitDialog(pickedDate);
  submitDialog(pickedTime);

  expect(props.onConfirm.mock.calls).toEqual([[pickedTime]]);
});

it('cancels when the time dialog is dismissed', () => {
  render(<DateTimePicker {...props} />);
  submitDialog(pickedDate);

  openDialog.mock.lastCall?.[0].onDismiss?.();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('does not reset the dialog when its parent renders again', () => {
  const { rerender } = render(<DateTimePicker {...props} />);

  rerender(<DateTimePicker {...props} onConfirm={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});
