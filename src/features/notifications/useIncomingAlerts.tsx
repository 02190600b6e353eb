import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { AlertEvent } from '../../api/generated/types.gen';
import { IconTile } from '../../components/Icon';
import { useToast } from '../../components/ToastProvider';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { useServices } from '../../services/DeviceServices';
import { useAppDispatch, useIsOnline } from '../../store/hooks';
import { useAccount } from '../account/AccountProvider';
import { connectLiveChannel, refetchAlerts } from './liveChannel';
import { isPushForUser, parseAlertPush } from './pushData';
import { useOpenAlert } from './useOpenAlert';

/** Announces each incident revision once, whether it comes by socket, by push or by both. */
export function useIncomingAlerts(): void {
  const { notifications } = useServices();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const openAlert = useOpenAlert();
  const userId = useAccount().user.id;
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const revisionByIncidentIdRef = useRef(new Map<string, number>());

  const announceAlert = useEffectEvent((event: AlertEvent) => {
    const announcedRevision = revisionByIncidentIdRef.current.get(event.incidentId) ?? 0;
    if (event.revision <= announcedRevision) return;
    revisionByIncidentIdRef.current.set(event.incidentId, event.revision);

    dispatch(refetchAlerts());
    showToast({
      title: event.title,
      message: event.body,
      leading: (
        <IconTile
          name="bell-ring-outline"
          level={event.status === 'closed' ? undefined : event.threatLevel}
        />
      ),
      onPress: () => openAlert(event),
    });
    void notificationAsync(NotificationFeedbackType.Warning);
  });

  // A suspended or disconnected phone leaves a half-open socket, so each return opens a new one.
  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    return dispatch(connectLiveChannel((event) => announceAlert(event)));
  }, [dispatch, isOnline, isInForeground]);

  useEffect(
    () =>
      notifications.setDeliveryHandler((message) => {
        if (!isPushForUser(message, userId)) return 'none';
        const event = parseAlertPush(message);
        if (!event) return 'banner';
        announceAlert(event);
        return 'list';
      }),
    [notifications, userId],
  );
}
