import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Trip } from '../../../api/generated/types.gen';
import { GlobeBackdrop } from '../../../components/GlobeBackdrop';
import { Column, Row } from '../../../components/Layout';
import { RiskChip } from '../../../components/RiskChip';
import { Text } from '../../../components/Text';
import { useTimeZone } from '../../../store/hooks';
import { radii, spacing, useTheme } from '../../../theme';
import { describeTripDates } from '../tripDates';
import { getTripRiskLevel } from '../trips';

interface TripCardProps {
  trip: Trip;
  now: Date;
  actions: ReactNode;
}

export function TripCard({ trip, now, actions }: TripCardProps) {
  const { colors } = useTheme();
  const timeZone = useTimeZone();
  const riskLevel = getTripRiskLevel(trip);

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <Column
        justify="space-between"
        gap={20}
        style={[styles.cover, { backgroundColor: colors.brandDeep }]}
      >
        <GlobeBackdrop placement="right" />
        <Row>{riskLevel !== undefined && <RiskChip level={riskLevel} />}</Row>
        <Column gap={2}>
          <Text role="heading" variant="sheetTitle" color={colors.onBrand} style={styles.title}>
            {trip.title}
          </Text>
          <Text variant="metadataStrong" color={colors.onBrand}>
            {describeTripDates(trip, now, timeZone)}
          </Text>
        </Column>
      </Column>
      {actions && (
        <Row wrap align="stretch" style={styles.actions}>
          {actions}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  cover: { minHeight: 168, padding: spacing.gutter },
  title: { maxWidth: '58%' },
  actions: { padding: spacing.cardGap },
});
