import { act, renderAsync } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';
import { setAppState } from '../../../test/device';
import { createTestStore } from '../../../test/store';
import { LocationSync } from './LocationSync';

async function renderLocationSync() {
  const { services, store } = await createTestStore();
  services.location.permission.status = 'granted';
  // With no fix there is no upload, so no request runs under the fake timers.
  services.location.getPosition.mockRejectedValue(new Error('No fix'));
  jest.useFakeTimers();
  await renderAsync(
    <StoreProvider store={store}>
      <LocationSync />
    </StoreProvider>,
  );
  return services.location;
}

afterEach(() => jest.useRealTimers());

it('reads the position again each minute while the app stays open', async () => {
  const { getPosition } = await renderLocationSync();

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(getPosition).toHaveBeenCalledTimes(2);
});

it('reads no position in the background', async () => {
  const { getPosition } = await renderLocationSync();
  await setAppState('background');

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(getPosition).toHaveBeenCalledTimes(1);
});
