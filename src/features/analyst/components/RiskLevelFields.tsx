import { useSelector } from '@tanstack/react-form';
import type { City, Country } from '../../../api/generated/types.gen';
import { Banner } from '../../../components/Banner';
import { Card, ListCard } from '../../../components/Card';
import { LevelPicker } from '../../../components/form/LevelPicker';
import { Row } from '../../../components/Layout';
import { RiskChip } from '../../../components/RiskChip';
import { Text } from '../../../components/Text';
import { ToggleRow } from '../../../components/ToggleRow';
import { getLevelName } from '../../../format/levels';
import { ProvenanceLine } from '../../destinations/components/ProvenanceLine';
import { isCity } from '../contentValues';
import type { ContentFormApi } from '../useContentEditor';

export function RiskLevelFields({
  form,
  destination,
}: {
  form: ContentFormApi;
  destination: Country | City;
}) {
  const riskLevel = useSelector(form.store, ({ values }) => values.riskLevel);
  const isLevelConfirmed = useSelector(form.store, ({ values }) => values.isLevelConfirmed);
  const { raisedAdvisoryLevel } = destination;
  const followLabel = isCity(destination)
    ? `Follow ${destination.countryName}`
    : 'Follow government advisories';

  return (
    <>
      <Card>
        <Row justify="space-between" wrap>
          <Text role="heading" variant="cardTitle">
            Risk level
          </Text>
          <RiskChip level={destination.riskLevel} />
        </Row>
        <ProvenanceLine provenance={destination.levelProvenance} />
        {raisedAdvisoryLevel !== null && (
          <Banner
            tone="warning"
            icon="trending-up"
            message={`A newer advisory implies level ${raisedAdvisoryLevel}, ${getLevelName(raisedAdvisoryLevel)}.`}
          />
        )}
        <ToggleRow
          title={followLabel}
          subtitle={
            riskLevel === null
              ? 'Turn off to set the level yourself.'
              : 'Turn on to update it automatically.'
          }
          value={riskLevel === null}
          onChange={(isFollowing) =>
            form.setFieldValue('riskLevel', isFollowing ? null : destination.riskLevel)
          }
        />
      </Card>
      {riskLevel !== null && (
        <LevelPicker
          label="Risk level"
          value={riskLevel}
          onChange={(level) => form.setFieldValue('riskLevel', level)}
        />
      )}
      {raisedAdvisoryLevel !== null && riskLevel === destination.riskLevel && (
        <ListCard>
          <ToggleRow
            title="Keep this level"
            subtitle="Confirms that you have read the newer advisory."
            value={isLevelConfirmed}
            onChange={(value) => form.setFieldValue('isLevelConfirmed', value)}
          />
        </ListCard>
      )}
    </>
  );
}
