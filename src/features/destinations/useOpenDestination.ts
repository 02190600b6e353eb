import { useNavigation } from '@react-navigation/native';
import type { DestinationReference } from './destination';

export function useOpenDestination(): (destination: DestinationReference) => void {
  const navigation = useNavigation();
  return ({ kind, id }) => {
    if (kind === 'country') navigation.navigate('CountryDetail', { countryCode: id });
    else navigation.navigate('CityDetail', { cityId: id });
  };
}
