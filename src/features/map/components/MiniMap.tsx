import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeLevel } from '../../../format/levels';
import { useServices } from '../../../services/DeviceServices';
import { radii } from '../../../theme';
import { getRegionAround } from '../regions';
import { IncidentPin } from './Pins';

const SPAN_KM = 8;

interface MiniMapProps {
  lat: number;
  lon: number;
  threatLevel: number;
  isClosed?: boolean;
}

/** A picture of an incident's surroundings. Touches pass through it to its parent. */
export function MiniMap({ lat, lon, threatLevel, isClosed = false }: MiniMapProps) {
  const { MapSurface } = useServices();
  const cameraRegion = useMemo(() => getRegionAround({ lat, lon }, SPAN_KM), [lat, lon]);
  const marker = {
    key: `${threatLevel}:${isClosed}`,
    point: { lat, lon },
    label: describeLevel(threatLevel),
    content: <IncidentPin threatLevel={threatLevel} isClosed={isClosed} />,
  };

  return (
    <View accessible role="img" aria-label="Map of the incident" style={styles.frame}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <MapSurface label="Mini-map" cameraRegion={cameraRegion} markers={[marker]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 140, borderRadius: radii.card, overflow: 'hidden', pointerEvents: 'none' },
});
