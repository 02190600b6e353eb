import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { DateTimePicker } from './DateTimePicker';

const initialValue = new Date('2027-03-14T06:12:00Z');
const pickedValue = new Date('2027-03-13T21:30:00Z');

async function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderAsync(
    <DateTimePicker
      title="Occurred at"
      initialValue={initialValue}
      timeZone="Asia/Tokyo"
      {...callbacks}
    />,
  );
  return { ...callbacks, systemPicker: screen.getByTestId('date-time-picker') };
}

it('shows the initial value in the given zone', async () => {
  const { systemPicker } = await renderPicker();

  expect(systemPicker.props).toMatchObject({
    mode: 'datetime',
    date: initialValue.getTime(),
    timeZoneName: 'Asia/Tokyo',
  });
});

it('confirms the picked value on Done', async () => {
  const { systemPicker, onConfirm } = await renderPicker();
  fireEvent(systemPicker, 'change', { nativeEvent: { timestamp: pickedValue.getTime() } });

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[pickedValue]]);
});

it('cancels when the sheet is closed', async () => {
  const { onCancel } = await renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Close sheet' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
