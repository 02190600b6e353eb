import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE, useTheme } from '../../../theme';
import { markerShadow, useMapColors } from '../../../theme/mapColors';

interface PinProps {
  threatLevel: number;
  isClosed?: boolean;
}

function ClosedBadge() {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.badge, { backgroundColor: colors.secondaryText, borderColor: colors.surface }]}
    >
      <Icon name="check-bold" size={11} color={colors.surface} />
    </View>
  );
}

/** One incident: its level as a number and a colour. A closed one is grey, with a tick. */
export function IncidentPin({
  threatLevel,
  isClosed,
  isHighlighted,
}: PinProps & { isHighlighted?: boolean }) {
  const { colors, getLevelColors } = useTheme();
  const { markerOutline, circleFill } = useMapColors();
  const { solid, onSolid } = getLevelColors(threatLevel);
  const pinColors = isClosed
    ? { backgroundColor: colors.surface, borderColor: colors.outline }
    : { backgroundColor: solid, borderColor: markerOutline };
  const highlightColors = { backgroundColor: circleFill, borderColor: colors.primary };

  return (
    <View style={isHighlighted && [styles.highlight, highlightColors]}>
      <View style={styles.pinFrame}>
        <View style={[styles.pin, pinColors]}>
          <Text
            variant="metadataStrong"
            color={isClosed ? colors.secondaryText : onSolid}
            allowFontScaling={false}
          >
            {threatLevel}
          </Text>
        </View>
        {isClosed && <ClosedBadge />}
      </View>
    </View>
  );
}

/** Several incidents: their count, with their highest level as the ring and the badge. */
export function ClusterPin({
  threatLevel,
  isClosed,
  incidentCount,
}: PinProps & { incidentCount: number }) {
  const { colors, getLevelColors } = useTheme();
  const { solid, onSolid } = getLevelColors(threatLevel);
  const borderColor = isClosed ? colors.outline : solid;

  return (
    <View style={styles.clusterFrame}>
      <View style={[styles.cluster, { backgroundColor: colors.surface, borderColor }]}>
        <Text variant="metadataStrong" allowFontScaling={false}>
          {incidentCount < 1000 ? incidentCount : `${Math.floor(incidentCount / 1000)}k+`}
        </Text>
      </View>
      {isClosed ? (
        <ClosedBadge />
      ) : (
        <View style={[styles.badge, { backgroundColor: solid, borderColor: colors.surface }]}>
          <Text variant="caption" color={onSolid} allowFontScaling={false}>
            {threatLevel}
          </Text>
        </View>
      )}
    </View>
  );
}

/** The centre of a profile's circle, and the legend's likeness of the platform's location dot. */
export function PositionDot() {
  const { colors } = useTheme();
  const { markerOutline, circleFill } = useMapColors();
  return (
    <View style={[styles.dotHalo, { backgroundColor: circleFill }]}>
      <View style={[styles.dot, { backgroundColor: colors.brand, borderColor: markerOutline }]} />
    </View>
  );
}

function createCircleStyle(diameter: number, borderWidth = 0) {
  return {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    borderWidth,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
}

const styles = StyleSheet.create({
  pinFrame: createCircleStyle(MIN_TOUCH_SIZE),
  pin: { ...createCircleStyle(32, 2.5), ...markerShadow },
  highlight: createCircleStyle(60, 2),
  clusterFrame: createCircleStyle(56),
  cluster: { ...createCircleStyle(46, 5), ...markerShadow },
  badge: { ...createCircleStyle(19, 1.5), position: 'absolute', top: 0, right: 0 },
  dotHalo: createCircleStyle(36),
  dot: createCircleStyle(18, 3),
});
