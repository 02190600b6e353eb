import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Coordinates } from '../../../api/generated/types.gen';
import { roundCoordinates } from '../../../format/coordinates';
import { useServices } from '../../../services/DeviceServices';
import type { MapRegion } from '../../../services/map';
import { radii } from '../../../theme';
import { getRegionAround, OVERVIEW_REGION } from '../regions';
import { IncidentPin, PositionDot } from './Pins';

/** The camera frames a point with no circle as if it had this radius. */
const DEFAULT_FRAME_RADIUS_KM = 10;
const SPAN_PER_RADIUS = 2.8;

interface PointPickerProps {
  point: Coordinates | null;
  onChange: (point: Coordinates) => void;
  /** Draws a circle around the point. */
  radiusKm?: number;
  /** Draws the point as an incident's pin. */
  threatLevel?: number;
}

function getFramingRegion(
  point: Coordinates | null,
  radiusKm = DEFAULT_FRAME_RADIUS_KM,
): MapRegion {
  return point ? getRegionAround(point, radiusKm * SPAN_PER_RADIUS) : OVERVIEW_REGION;
}

/** A map on which a tap chooses a point. The camera follows the circle, and a point set elsewhere. */
export function PointPicker({ point, onChange, radiusKm, threatLevel }: PointPickerProps) {
  const { MapSurface } = useServices();
  const [tappedPoint, setTappedPoint] = useState<Coordinates>();
  const [camera, setCamera] = useState({
    point,
    radiusKm,
    region: getFramingRegion(point, radiusKm),
  });
  if (point && (!shallowEqual(point, camera.point) || radiusKm !== camera.radiusKm)) {
    const isAlreadyInView = radiusKm === undefined && shallowEqual(point, tappedPoint);
    const region = isAlreadyInView ? camera.region : getFramingRegion(point, radiusKm);
    setCamera({ point, radiusKm, region });
  }

  function handlePress(exactPoint: Coordinates) {
    const roundedPoint = roundCoordinates(exactPoint);
    setTappedPoint(roundedPoint);
    onChange(roundedPoint);
  }

  const content = threatLevel ? <IncidentPin threatLevel={threatLevel} /> : <PositionDot />;
  return (
    <View style={styles.frame}>
      <MapSurface
        label="Map"
        cameraRegion={camera.region}
        markers={
          point ? [{ key: `point:${threatLevel}`, point, label: 'Chosen point', content }] : []
        }
        circle={point && radiusKm ? { center: point, radiusKm } : undefined}
        onPress={handlePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 156, borderRadius: radii.card, overflow: 'hidden' },
});
