import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { City, Country } from '../../../api/generated/types.gen';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { RiskChip } from '../../../components/RiskChip';
import { RiskMeter } from '../../../components/RiskMeter';
import { Text } from '../../../components/Text';
import { getLevelName } from '../../../format/levels';
import { formatLocalTime } from '../../../format/time';
import { useTimeZone } from '../../../store/hooks';
import { ProvenanceLine } from './ProvenanceLine';

interface LevelCardProps {
  content: Country | City;
  leading?: ReactNode;
  subtitle?: string;
  children: ReactNode;
}

/** Heads a page with its name, its level and where that level comes from. */
export function LevelCard({ content, leading, subtitle, children }: LevelCardProps) {
  const timeZone = useTimeZone();
  const { name, riskLevel, raisedAdvisoryLevel, levelProvenance, updatedAt } = content;

  return (
    <Card isHero>
      <Row justify="space-between" wrap>
        <Row gap={12} style={styles.shrinking}>
          {leading}
          <Column style={styles.shrinking}>
            <Text role="heading" variant="pageTitle">
              {name}
            </Text>
            {subtitle !== undefined && <Text variant="metadata">{subtitle}</Text>}
          </Column>
        </Row>
        <RiskChip level={riskLevel} />
      </Row>
      <RiskMeter level={riskLevel} />
      {raisedAdvisoryLevel !== null && (
        <Banner
          tone="danger"
          icon="alert-outline"
          message={`Newer government advice points to level ${raisedAdvisoryLevel}, ${getLevelName(raisedAdvisoryLevel)}. Our analysts have not reviewed it yet.`}
        />
      )}
      <Column gap={2}>
        <Text variant="metadataStrong">Updated {formatLocalTime(updatedAt, timeZone)}</Text>
        <ProvenanceLine provenance={levelProvenance} />
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
