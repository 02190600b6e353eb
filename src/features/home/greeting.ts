import { formatInZone } from '../../format/time';

export function getGreeting(time: Date, timeZone: string): string {
  const hour = Number(formatInZone(time, timeZone, 'H'));
  if (hour >= 5 && hour < 12) return 'Good morning';
  if (hour >= 12 && hour < 18) return 'Good afternoon';
  return 'Good evening';
}
