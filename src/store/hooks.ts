import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline, selectTimeZone } from './device';
import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

/** The device's IANA time zone, for the functions in format/time.ts. */
export function useTimeZone(): string {
  return useAppSelector(selectTimeZone);
}
