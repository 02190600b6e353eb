import { waitFor } from '@testing-library/react-native';
import { createTestStore } from '../../../test/store';
import { alertsApi } from '../alerts/endpoints';
import { connectLiveChannel } from './liveChannel';

afterEach(() => jest.useRealTimers());

it('polls for alerts while the socket cannot connect', async () => {
  const { api, store } = await createTestStore();
  api.socketServer.use((_socket, next) => next(new Error('internal_error')));
  await store.dispatch(alertsApi.endpoints.listAlerts.initiate('all'));
  jest.useFakeTimers({ advanceTimers: true });

  const disconnectChannel = store.dispatch(connectLiveChannel(jest.fn()));
  jest.advanceTimersByTime(30_000);
  disconnectChannel();

  await waitFor(() => expect(api.listRequests('GET /alerts')).toHaveLength(2));
});
