import { buildProfile } from '../../../dev/fake-api/builders';
import { getAlertStatus, type AlertStatus, type DeliveryConditions } from './alertStatus';

const WORKING_CONDITIONS: DeliveryConditions = {
  isOnline: true,
  profiles: [buildProfile({ areaType: 'current_location' })],
  hasProfilesError: false,
  isPushEnabled: true,
  areNotificationsAllowed: true,
  registrationStatus: 'registered',
  locationPermissionStatus: 'granted',
  isLocationShared: true,
};

it.each<[AlertStatus, Partial<DeliveryConditions>]>([
  ['on', {}],
  ['offline', { isOnline: false }],
  ['checking', { profiles: undefined }],
  ['checking', { registrationStatus: 'pending' }],
  ['unknown', { profiles: undefined, hasProfilesError: true }],
  ['noProfile', { profiles: [] }],
  ['pushOff', { isPushEnabled: false }],
  ['notificationsOff', { areNotificationsAllowed: false }],
  ['unregistered', { registrationStatus: 'failed' }],
  ['locationOff', { locationPermissionStatus: 'denied' }],
  ['locationOff', { locationPermissionStatus: 'undetermined' }],
  ['noLocation', { isLocationShared: false }],
])('returns %s for %p', (expectedStatus, conditions) => {
  expect(getAlertStatus({ ...WORKING_CONDITIONS, ...conditions })).toBe(expectedStatus);
});

it('returns profilesOff when every profile is disabled', () => {
  const profiles = [buildProfile({ enabled: false })];

  expect(getAlertStatus({ ...WORKING_CONDITIONS, profiles })).toBe('profilesOff');
});

it('ignores a denied location when no enabled profile uses it', () => {
  const profiles = [buildProfile(), buildProfile({ areaType: 'current_location', enabled: false })];

  expect(
    getAlertStatus({ ...WORKING_CONDITIONS, profiles, locationPermissionStatus: 'denied' }),
  ).toBe('on');
});
