import { useNavigation } from '@react-navigation/native';
import type { AlertEvent } from '../../api/generated/types.gen';
import { useAppDispatch } from '../../store/hooks';
import { refetchAlerts } from './liveChannel';

/** Returns a function that opens an event's incident, with the event's text as its fallback. */
export function useOpenAlert() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return ({ incidentId, ...push }: AlertEvent) => {
    // An earlier revision may already be on screen, in which case navigating refetches nothing.
    dispatch(refetchAlerts());
    navigation.navigate('IncidentDetail', { incidentId, push });
  };
}
