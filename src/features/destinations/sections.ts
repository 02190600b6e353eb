import type { CitySections, CountrySections } from '../../api/generated/types.gen';
import type { IconName } from '../../components/Icon';

interface Section<Key> {
  key: Key;
  title: string;
  icon: IconName;
}

export interface CountrySection extends Section<keyof CountrySections> {
  tabTitle: string;
}

export const COUNTRY_SECTIONS: CountrySection[] = [
  { key: 'security', title: 'Security overview', tabTitle: 'Security', icon: 'shield-half-full' },
  { key: 'govAdvice', title: 'Government travel advice', tabTitle: 'Advice', icon: 'bank-outline' },
  { key: 'wardenMessages', title: 'Warden messages', tabTitle: 'Warden', icon: 'bullhorn-outline' },
  { key: 'embassyContacts', title: 'Embassy contacts', tabTitle: 'Embassy', icon: 'flag-outline' },
  {
    key: 'etiquette',
    title: 'Business and social etiquette',
    tabTitle: 'Etiquette',
    icon: 'handshake-outline',
  },
  { key: 'vaccination', title: 'Vaccination advice', tabTitle: 'Vaccines', icon: 'needle' },
];

export const CITY_SECTIONS: Section<keyof CitySections>[] = [
  { key: 'overview', title: 'City overview', icon: 'city-variant-outline' },
  { key: 'security', title: 'Security overview', icon: 'shield-half-full' },
  { key: 'orientation', title: 'Orientation', icon: 'compass-outline' },
  { key: 'crime', title: 'Crime', icon: 'handcuffs' },
  { key: 'civilUnrest', title: 'Civil unrest', icon: 'account-group-outline' },
  { key: 'seekingHelp', title: 'Seeking help', icon: 'lifebuoy' },
  { key: 'portOfEntry', title: 'Port of entry', icon: 'passport' },
  { key: 'transport', title: 'Transportation options', icon: 'taxi' },
  { key: 'weather', title: 'Weather', icon: 'weather-partly-cloudy' },
];
