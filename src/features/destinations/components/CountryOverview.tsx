import { useNavigation } from '@react-navigation/native';
import type { Country } from '../../../api/generated/types.gen';
import { Button } from '../../../components/Button';
import { Flag } from '../../../components/Flag';
import { ActiveIncidents } from './ActiveIncidents';
import { CityStrip } from './CityStrip';
import { LevelCard } from './LevelCard';

export function CountryOverview({ country }: { country: Country }) {
  const navigation = useNavigation();
  return (
    <>
      <LevelCard content={country} leading={<Flag countryCode={country.code} size={36} />}>
        <Button
          label="Create alert profile here"
          icon="bell-plus-outline"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('ProfileEditor', { countryCode: country.code })}
        />
      </LevelCard>
      {country.activeIncidentCount > 0 && <ActiveIncidents country={country} />}
      {country.cities.length > 0 && <CityStrip country={country} />}
    </>
  );
}
