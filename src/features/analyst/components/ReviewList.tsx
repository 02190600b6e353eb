import { useNavigation } from '@react-navigation/native';
import type { ContentReview } from '../../../api/generated/types.gen';
import { ListCard } from '../../../components/Card';
import { Flag } from '../../../components/Flag';
import { ListRow } from '../../../components/ListRow';
import { RiskChip } from '../../../components/RiskChip';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionLabel } from '../../../components/SectionLabel';
import { EmptyState } from '../../../components/states/EmptyState';
import { StaleDataBanner } from '../../../components/states/QueryState';
import { Skeleton, SkeletonRows } from '../../../components/states/Skeleton';
import { getLevelName } from '../../../format/levels';
import { formatCount } from '../../../format/text';
import { useListContentReviewsQuery } from '../endpoints';
import { ConsoleFallback } from './ConsoleFallback';

function ReviewGroup({ title, reviews }: { title: string; reviews: ContentReview[] }) {
  const navigation = useNavigation();
  if (reviews.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListCard>
        {reviews.map(
          ({
            countryCode,
            cityId,
            name,
            riskLevel,
            raisedAdvisoryLevel,
            unreviewedSectionCount,
          }) => (
            <ListRow
              key={cityId ?? countryCode}
              title={name}
              subtitle={
                raisedAdvisoryLevel
                  ? `Advisory now implies ${getLevelName(raisedAdvisoryLevel)}`
                  : `${cityId ? 'City' : 'Country'} · ${formatCount(unreviewedSectionCount, 'section')}`
              }
              leading={<Flag countryCode={countryCode} />}
              trailing={<RiskChip level={riskLevel} />}
              onPress={() =>
                navigation.navigate('ContentEditor', cityId ? { cityId } : { countryCode })
              }
            />
          ),
        )}
      </ListCard>
    </>
  );
}

export function ReviewList() {
  const query = useListContentReviewsQuery();
  if (!query.data)
    return (
      <ConsoleFallback
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonRows rowCount={8} />
          </Skeleton>
        }
      />
    );

  const reviews = query.data.items;
  return (
    <ScrollContent onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      <ReviewGroup
        title="Raised advisories"
        reviews={reviews.filter((review) => review.raisedAdvisoryLevel !== null)}
      />
      <ReviewGroup
        title="To review, highest risk first"
        reviews={reviews.filter((review) => review.raisedAdvisoryLevel === null)}
      />
      {reviews.length === 0 && (
        <EmptyState
          icon="check-decagram-outline"
          title="Everything is reviewed"
          message="Find a country or city to change its level or its text."
        />
      )}
    </ScrollContent>
  );
}
