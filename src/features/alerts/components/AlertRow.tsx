import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { Alert } from '../../../api/generated/types.gen';
import { IncidentCard } from '../../incidents/components/IncidentCard';
import { useIsAlertUnread } from '../useIsAlertUnread';

/** A new alert shifts the list, which gives every other alert a new object. */
function isSameAlertState(first: Alert, second: Alert): boolean {
  return (
    first.id === second.id &&
    first.revision === second.revision &&
    first.readAt === second.readAt &&
    first.incident.revision === second.incident.revision
  );
}

export const AlertRow = memo(
  function AlertRow({ alert }: { alert: Alert }) {
    const navigation = useNavigation();
    const isUnread = useIsAlertUnread(alert);
    return (
      <IncidentCard
        incident={alert.incident}
        isUnread={isUnread}
        onPress={() => navigation.navigate('IncidentDetail', { incidentId: alert.incidentId })}
      />
    );
  },
  (previous, next) => isSameAlertState(previous.alert, next.alert),
);
