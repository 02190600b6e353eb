import { getCalendars } from 'expo-localization';

/** Asks the system, because Hermes keeps the old UTC offset after the phone changes zone. */
export function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
