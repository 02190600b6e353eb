import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AlertEvent } from '../api/generated/types.gen';

export type AuthStackParamList = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  SingleSignOn: { email: string };
};

export type RootStackParamList = {
  Home: undefined;
  Destinations: { shouldFocusSearch: boolean } | undefined;
  CountryDetail: { countryCode: string };
  CityDetail: { cityId: string };
  Alerts: undefined;
  /** `push` is shown when the incident itself cannot be loaded. */
  IncidentDetail: { incidentId: string; push?: Omit<AlertEvent, 'incidentId'> };
  Map: undefined;
  IncidentOnMap: { incidentId: string };
  Profiles: undefined;
  ProfileEditor: { profileId?: string; countryCode?: string } | undefined;
  Trips: undefined;
  Settings: undefined;
  SourcesAndPrivacy: undefined;
  AnalystConsole: undefined;
  IncidentEditor: { incidentId: string } | undefined;
  ContentEditor: { countryCode: string } | { cityId: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList, AuthStackParamList {}
  }
}
