import type { Country } from '../../../api/generated/types.gen';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import type { QueryStatus } from '../../../components/states/queryStatus';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import type { CountrySection } from '../sections';
import { useSectionScroll } from '../useSectionScroll';
import { AdvisoryCard } from './AdvisoryCard';
import { CountryOverview } from './CountryOverview';
import { DetailPage } from './DetailPage';
import { EmergencyNumbers } from './EmergencyNumbers';
import { ProvenanceLine } from './ProvenanceLine';
import { SectionMarkdown } from './SectionMarkdown';

interface CountryTabProps {
  country: Country;
  query: QueryStatus;
  section: CountrySection;
}

/** One section of a country. The first tab has the overview above it; the others start with it. */
export function CountryTab({ country, query, section: { key, title } }: CountryTabProps) {
  const { scrollRef, handleSectionLayout } = useSectionScroll();
  const hasOverview = key === 'security';

  return (
    <DetailPage
      page={{ kind: 'country', id: country.code }}
      content={country}
      query={query}
      hasLevelCard={hasOverview}
      scrollRef={scrollRef}
    >
      {hasOverview && <CountryOverview country={country} />}
      <Column gap={spacing.cardGap} onLayout={handleSectionLayout}>
        {key === 'embassyContacts' && <EmergencyNumbers numbers={country.emergencyNumbers} />}
        <Card style={{ gap: spacing.cardGap }}>
          <Text role="heading" variant="sheetTitle">
            {title}
          </Text>
          {key === 'govAdvice' &&
            country.advisories.map((advisory) => (
              <AdvisoryCard key={advisory.government} advisory={advisory} />
            ))}
          <SectionMarkdown markdown={country.sections[key]} />
          <ProvenanceLine provenance={country.sectionProvenance[key]} />
        </Card>
      </Column>
    </DetailPage>
  );
}
