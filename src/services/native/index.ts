import type { DeviceServices } from '../DeviceServices';
import { DateTimePicker } from './DateTimePicker';
import { links } from './links';
import { location } from './location';
import { MapSurface } from './MapSurface';
import { notifications } from './notifications';
import { ssoBrowser } from './ssoBrowser';
import { getTimeZone } from './timeZone';
import { tokenStorage } from './tokenStorage';

export const nativeServices: DeviceServices = {
  MapSurface,
  DateTimePicker,
  tokenStorage,
  location,
  notifications,
  ssoBrowser,
  links,
  getTimeZone,
};
