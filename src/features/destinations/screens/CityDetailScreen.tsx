import { Accordion } from '../../../components/Accordion';
import { ListCard } from '../../../components/Card';
import { Flag } from '../../../components/Flag';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import type { ScreenProps } from '../../../navigation/routes';
import { DetailFallback } from '../components/DetailFallback';
import { DetailPage } from '../components/DetailPage';
import { LevelCard } from '../components/LevelCard';
import { ProvenanceLine } from '../components/ProvenanceLine';
import { QuickFacts } from '../components/QuickFacts';
import { SectionMarkdown } from '../components/SectionMarkdown';
import { useGetCityQuery } from '../endpoints';
import { CITY_SECTIONS } from '../sections';

/** At this level, the security overview starts open, so that its warning is not missed. */
const EXTREME_LEVEL = 5;

export function CityDetailScreen({ route, navigation }: ScreenProps<'CityDetail'>) {
  const query = useGetCityQuery(route.params.cityId);
  const city = query.currentData;
  if (!city) return <DetailFallback kind="city" query={query} />;

  const { countryCode, countryName } = city;
  return (
    <DetailPage page={{ kind: 'city', id: city.id }} content={city} query={query} hasLevelCard>
      <LevelCard
        content={city}
        subtitle={city.isCapital ? `Capital · ${countryName}` : countryName}
      >
        <QuickFacts city={city} />
      </LevelCard>
      <ListCard>
        {CITY_SECTIONS.map(({ key, title, icon }) => (
          <Accordion
            key={key}
            title={title}
            leading={<IconTile name={icon} />}
            isInitiallyOpen={key === 'security' && city.riskLevel === EXTREME_LEVEL}
          >
            <SectionMarkdown markdown={city.sections[key]} />
            <ProvenanceLine provenance={city.sectionProvenance[key]} />
          </Accordion>
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          title={countryName}
          subtitle="Government advice, embassies and vaccines"
          leading={<Flag countryCode={countryCode} size={34} />}
          onPress={() => navigation.navigate('CountryDetail', { countryCode })}
        />
      </ListCard>
    </DetailPage>
  );
}
