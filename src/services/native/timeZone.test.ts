import { getCalendars, type Calendar } from 'expo-localization';
import { getTimeZone } from './timeZone';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function setSystemTimeZone(timeZone: string | null): void {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone } as Calendar]);
}

it('follows a change of the system zone', () => {
  setSystemTimeZone('Africa/Lagos');
  getTimeZone();

  setSystemTimeZone('Asia/Kathmandu');

  expect(getTimeZone()).toBe('Asia/Kathmandu');
});

it('returns UTC if the system names no zone', () => {
  setSystemTimeZone(null);

  expect(getTimeZone()).toBe('UTC');
});
