import { io } from 'socket.io-client';
import * as v from 'valibot';
import { api } from '../../api/api';
import type { AlertEvent } from '../../api/generated/types.gen';
import { vAlertEvent } from '../../api/generated/valibot.gen';
import { selectToken } from '../../store/session';
import type { AppThunk } from '../../store/types';

const RECONNECT_DELAY_MS = 3000;
const POLL_INTERVAL_MS = 30_000;

export function refetchAlerts() {
  return api.util.invalidateTags(['Alerts', 'Incidents']);
}

/** Opens the Socket.IO connection. Returns the disconnect function. */
export function connectLiveChannel(onAlert: (event: AlertEvent) => void): AppThunk<() => void> {
  return (dispatch, getState, { apiClient }) => {
    const socket = io(apiClient.apiUrl, {
      transports: ['websocket'],
      auth: { token: selectToken(getState()) },
      forceNew: true,
    });
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    /** Socket.IO reconnects by itself while `active`, but not after the server refuses or drops it. */
    function handleConnectionLoss() {
      if (socket.active) return;
      // If the session was revoked, the reply to this refetch ends it.
      dispatch(api.util.invalidateTags(['Account']));
      reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }

    // The server does not replay the events that a disconnected socket missed.
    socket.on('connect', () => dispatch(refetchAlerts()));
    socket.on('connect_error', handleConnectionLoss);
    socket.on('disconnect', handleConnectionLoss);
    socket.on('alert', (event: unknown) => {
      if (v.is(vAlertEvent, event)) onAlert(event);
    });

    // Some hotel and company networks block WebSocket connections.
    const pollTimer = setInterval(() => {
      if (!socket.connected) dispatch(refetchAlerts());
    }, POLL_INTERVAL_MS);

    return () => {
      clearInterval(pollTimer);
      clearTimeout(reconnectTimer);
      socket.off().disconnect();
    };
  };
}
