import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../services/DeviceServices';
import type { PushMessage } from '../../services/notifications';
import { useAppDispatch } from '../../store/hooks';
import { useAccount } from '../account/AccountProvider';
import { alertOpened } from '../alerts/alertReads';
import { recordTap } from './handledTaps';
import { isPushForUser, parseAlertPush } from './pushData';
import { useOpenAlert } from './useOpenAlert';

/** Opens the incident of a tapped push, including one tapped before launch or before sign-in. */
export function usePushTaps(): void {
  const { notifications } = useServices();
  const { user } = useAccount();
  const dispatch = useAppDispatch();
  const openAlert = useOpenAlert();

  const handleTap = useEffectEvent((message: PushMessage) => {
    const event = parseAlertPush(message);
    if (!event || !isPushForUser(message, user.id)) return;
    const alert = { id: event.alertId, revision: event.revision };
    const isFirstTap = dispatch(recordTap(alert));
    if (!isFirstTap) return;

    // Offline, the push may be the phone's only record of the alert's id.
    dispatch(alertOpened(alert));
    openAlert(event);
  });

  useEffect(() => notifications.addTapListener((message) => handleTap(message)), [notifications]);
}
