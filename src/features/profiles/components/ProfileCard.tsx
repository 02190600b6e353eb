import { StyleSheet, View } from 'react-native';
import type { AreaType, Profile } from '../../../api/generated/types.gen';
import { Card } from '../../../components/Card';
import { IconTile, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { RiskChip } from '../../../components/RiskChip';
import { Skeleton, SkeletonBlock } from '../../../components/states/Skeleton';
import { Text } from '../../../components/Text';
import { Toggle } from '../../../components/Toggle';
import { Touchable } from '../../../components/Touchable';
import { describeLevel, LEVELS } from '../../../format/levels';
import { radii, spacing, useTheme } from '../../../theme';
import { describeArea } from '../descriptions';
import { useIsLocationOff } from '../useIsLocationOff';
import { LastLocationNote, LocationOffRow } from './LocationStatus';
import { SwipeToDelete } from './SwipeToDelete';

const ICON_BY_AREA_TYPE: Record<AreaType, IconName> = {
  current_location: 'crosshairs-gps',
  country: 'flag-outline',
  point_radius: 'map-marker-radius-outline',
};

/** The card's padding, the icon tile and the gap after it. */
const TEXT_INSET = 70;

interface ProfileCardProps {
  profile: Profile;
  onEdit: () => void;
  onEnabledChange: (isEnabled: boolean) => void;
  onDelete: () => void;
}

export function ProfileCard({ profile, onEdit, onEnabledChange, onDelete }: ProfileCardProps) {
  const { colors } = useTheme();
  const { name, areaType, minThreat, enabled } = profile;
  const usesLocation = areaType === 'current_location';
  const isLocationOff = useIsLocationOff() && usesLocation;
  const thresholdText = minThreat === Math.max(...LEVELS) ? 'only' : 'and above';

  return (
    <SwipeToDelete itemName={name} onDelete={onDelete}>
      <View
        style={[
          styles.card,
          { backgroundColor: isLocationOff ? colors.surfaceVariant : colors.surface },
        ]}
      >
        <Touchable
          aria-label={`Edit ${name}. ${describeArea(profile)}. ${describeLevel(minThreat)} ${thresholdText}`}
          accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') onDelete();
          }}
          onPress={onEdit}
          style={[styles.summary, isLocationOff && styles.summaryAboveButton]}
        >
          {isLocationOff ? (
            <IconTile name="map-marker-off-outline" tone="neutral" />
          ) : (
            <IconTile name={ICON_BY_AREA_TYPE[areaType]} />
          )}
          <Column flex={1} gap={10}>
            <View style={styles.besideToggle}>
              <Text variant="bodyStrong" color={isLocationOff ? colors.secondaryText : undefined}>
                {name}
              </Text>
              <Text variant="metadata">{describeArea(profile)}</Text>
            </View>
            {!isLocationOff && (
              <Row wrap>
                <RiskChip level={minThreat} />
                <Text variant="metadata">{thresholdText}</Text>
              </Row>
            )}
          </Column>
        </Touchable>
        <View style={styles.toggle}>
          <Toggle label={name} value={enabled} isMuted={isLocationOff} onChange={onEnabledChange} />
        </View>
        {isLocationOff && (
          <View style={styles.locationOff}>
            <LocationOffRow />
          </View>
        )}
        {usesLocation && !isLocationOff && (
          <View style={[styles.lastLocation, { borderColor: colors.divider }]}>
            <LastLocationNote />
          </View>
        )}
      </View>
    </SwipeToDelete>
  );
}

export function ProfileCardsSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width={64} height={22} />
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index}>
          <Row gap={12} align="flex-start">
            <SkeletonBlock width={42} height={42} />
            <Column flex={1} gap={10}>
              <SkeletonBlock width="55%" height={18} />
              <SkeletonBlock width="85%" height={12} />
              <SkeletonBlock width={100} height={28} />
            </Column>
            <SkeletonBlock width={50} height={30} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  summary: { padding: spacing.gutter, flexDirection: 'row', gap: 12 },
  summaryAboveButton: { paddingBottom: 0 },
  besideToggle: { marginRight: 56 },
  toggle: { position: 'absolute', top: 14, right: spacing.gutter },
  locationOff: { marginLeft: TEXT_INSET, marginRight: spacing.gutter, paddingBottom: 4 },
  lastLocation: {
    marginLeft: TEXT_INSET,
    marginRight: spacing.gutter,
    paddingVertical: 12,
    borderTopWidth: 1,
  },
});
