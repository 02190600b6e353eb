import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { CountrySections } from '../../../api/generated/types.gen';
import type { ScreenProps } from '../../../navigation/routes';
import { createTabOptions, TabBar } from '../../../navigation/TabBar';
import { CountryTab } from '../components/CountryTab';
import { DetailFallback } from '../components/DetailFallback';
import { useGetCountryQuery } from '../endpoints';
import { COUNTRY_SECTIONS } from '../sections';

const Tabs = createBottomTabNavigator<Record<keyof CountrySections, undefined>>();

export function CountryDetailScreen({ route }: ScreenProps<'CountryDetail'>) {
  const query = useGetCountryQuery(route.params.countryCode);
  const country = query.currentData;
  if (!country) return <DetailFallback kind="country" query={query} />;

  return (
    <Tabs.Navigator backBehavior="none" tabBar={(props) => <TabBar {...props} />}>
      {COUNTRY_SECTIONS.map((section) => (
        <Tabs.Screen
          key={section.key}
          name={section.key}
          options={createTabOptions(section.tabTitle, section.icon)}
        >
          {() => <CountryTab country={country} query={query} section={section} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
