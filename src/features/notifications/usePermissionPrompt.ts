import { useEffect, useEffectEvent, useRef } from 'react';
import { useConfirm } from '../../components/ConfirmProvider';
import { useAppSelector } from '../../store/hooks';
import { useAccount } from '../account/AccountProvider';
import { useLoadedProfilesQuery } from '../profiles/endpoints';
import { selectHasShownSignIn } from './pushState';
import { useNotificationPermission } from './useNotificationPermission';

/** Asks for permission when the first profile is saved, or after sign-in if profiles exist. */
export function usePermissionPrompt(): void {
  const { user } = useAccount();
  const requestConfirmation = useConfirm();
  const { isGranted, canRequest, enableNotifications } = useNotificationPermission();
  const { data, isFetching, error } = useLoadedProfilesQuery();
  const isPromptDueRef = useRef(useAppSelector(selectHasShownSignIn));

  const showPrompt = useEffectEvent(async () => {
    if (!canRequest || !user.pushEnabled) return;
    const isConfirmed = await requestConfirmation({
      title: 'Get alerts on this phone',
      message: 'Allow notifications so that an alert reaches you even when Farwatch is closed.',
      confirmLabel: 'Allow notifications',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await enableNotifications();
  });

  // An outdated empty list in the cache must not cause a prompt at launch.
  const isSettled = isGranted !== undefined && !isFetching && !error;
  const profileCount = isSettled ? data?.items.length : undefined;
  useEffect(() => {
    if (profileCount === undefined) return;
    if (profileCount > 0 && isPromptDueRef.current) void showPrompt();
    isPromptDueRef.current = profileCount === 0;
  }, [profileCount]);
}
