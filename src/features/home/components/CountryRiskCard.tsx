import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { CountrySummary } from '../../../api/generated/types.gen';
import { Card } from '../../../components/Card';
import { Flag } from '../../../components/Flag';
import { Column, Row } from '../../../components/Layout';
import { RiskChip } from '../../../components/RiskChip';
import { RiskMeter } from '../../../components/RiskMeter';
import { Skeleton, SkeletonBlock } from '../../../components/states/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { describeLevel, LEVELS } from '../../../format/levels';
import { formatLocalTime } from '../../../format/time';
import { useTimeZone } from '../../../store/hooks';
import { useTheme } from '../../../theme';

export function CountryRiskCard({ country }: { country: CountrySummary }) {
  const { code, name, riskLevel, updatedAt } = country;
  const { colors } = useTheme();
  const navigation = useNavigation();
  const updateText = `Updated ${formatLocalTime(updatedAt, useTimeZone())}`;

  return (
    <Touchable
      aria-label={`Country risk: ${name}. ${describeLevel(riskLevel)}. ${updateText}`}
      onPress={() => navigation.navigate('CountryDetail', { countryCode: code })}
    >
      <Card isHero style={styles.card}>
        <Row justify="space-between" wrap>
          <Row gap={10} style={styles.name}>
            <Flag countryCode={code} />
            <Text variant="cardTitle" style={styles.name}>
              {name}
            </Text>
          </Row>
          <RiskChip level={riskLevel} />
        </Row>
        <Row align="flex-end">
          <Row align="baseline" gap={6}>
            <Text variant="hero">{riskLevel}</Text>
            <Text variant="cardTitle" color={colors.secondaryText}>{`/ ${LEVELS.length}`}</Text>
          </Row>
          <Column flex={1} style={styles.details}>
            <Text variant="metadata" align="right">
              Country risk
            </Text>
            <Text variant="metadata" align="right">
              {updateText}
            </Text>
          </Column>
        </Row>
        <RiskMeter level={riskLevel} />
      </Card>
    </Touchable>
  );
}

export function CountryRiskSkeleton() {
  return (
    <Skeleton>
      <Card isHero>
        <Row justify="space-between">
          <SkeletonBlock width="45%" height={30} />
          <SkeletonBlock width={88} height={28} />
        </Row>
        <Row justify="space-between" align="flex-end">
          <SkeletonBlock width={64} height={45} />
          <SkeletonBlock width="55%" />
        </Row>
        <SkeletonBlock height={8} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  name: { flexShrink: 1 },
  details: { paddingBottom: 6 },
});
