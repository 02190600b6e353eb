import { createContext, type ComponentType } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { DateTimePickerProps } from './dateTimePicker';
import type { LocationService } from './location';
import type { MapSurfaceProps } from './map';
import type { NotificationService } from './notifications';
import type { SsoBrowser } from './ssoBrowser';

type TokenKey = 'sessionToken' | 'tokensToRevoke';

export interface TokenStorage {
  getItem(key: TokenKey): Promise<string | null>;
  setItem(key: TokenKey, value: string): Promise<void>;
  removeItem(key: TokenKey): Promise<void>;
}

export interface LinkService {
  /** Rejects if no app can open `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

/** What only a phone can run. The entry point hands in the implementations. */
export interface DeviceServices {
  MapSurface: ComponentType<MapSurfaceProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  tokenStorage: TokenStorage;
  location: LocationService;
  notifications: NotificationService;
  ssoBrowser: SsoBrowser;
  links: LinkService;
  getTimeZone(): string;
}

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
