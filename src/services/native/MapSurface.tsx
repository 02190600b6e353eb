import Constants, { ExecutionEnvironment } from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, type LatLng } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { Coordinates } from '../../api/generated/types.gen';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme';
import { useMapColors } from '../../theme/mapColors';
import { createAndroidMapStyle } from '../../theme/mapStyle';
import type { MapMarker, MapSurfaceProps } from '../map';

const CAMERA_ANIMATION_MS = 350;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** On Android, MapView crashes without a Google Maps key. Expo Go has its own. */
function canMountMapView(): boolean {
  return (
    Platform.OS !== 'android' ||
    Constants.executionEnvironment === ExecutionEnvironment.StoreClient ||
    Constants.expoConfig?.extra?.hasAndroidMapKey === true
  );
}

function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function CustomMarker({ marker }: { marker: MapMarker }) {
  const [isLaidOut, setIsLaidOut] = useState(false);
  return (
    <Marker
      coordinate={convertToLatLng(marker.point)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      // Android redraws a tracked marker's bitmap on a timer, and once more when tracking stops.
      tracksViewChanges={!isLaidOut}
      // Otherwise the press bubbles to MapView's onPress.
      stopPropagation
      onPress={marker.onPress}
    >
      <View
        accessible
        role={marker.onPress ? 'button' : 'img'}
        aria-label={marker.label}
        collapsable={false}
        onLayout={() => setIsLaidOut(true)}
      >
        {marker.content}
      </View>
    </Marker>
  );
}

function NativeMap({
  label,
  cameraRegion,
  markers,
  circle,
  userPosition,
  padding,
  onPress,
  onRegionChange,
}: MapSurfaceProps) {
  const { isDark, colors } = useTheme();
  const mapColors = useMapColors();
  const colorScheme = isDark ? 'dark' : 'light';
  const animationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  // Android drops a camera move that arrives before the map is ready.
  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(cameraRegion, animationMs);
  }, [isReady, cameraRegion, animationMs]);

  function handleMapReady() {
    setIsReady(true);
    // Android reports readiness again when a covered screen returns, with the camera where it was.
    if (!isReady) onRegionChange?.(cameraRegion);
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      style={styles.fill}
      initialRegion={cameraRegion}
      // Android throws if the padding changes after layout and before the map is ready.
      mapPadding={isReady && padding ? { ...padding, left: 0, right: 0 } : undefined}
      // Android reads userInterfaceStyle only once, so its colours come from customMapStyle alone.
      userInterfaceStyle={Platform.OS === 'android' ? 'light' : colorScheme}
      customMapStyle={createAndroidMapStyle(mapColors)}
      showsUserLocation={userPosition !== undefined}
      userLocationPriority="balanced"
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={(region) => onRegionChange?.(region)}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {circle && (
        <Circle
          center={convertToLatLng(circle.center)}
          radius={circle.radiusKm * 1000}
          fillColor={mapColors.circleFill}
          strokeColor={colors.primary}
          strokeWidth={2}
        />
      )}
      {markers.map((marker) => (
        <CustomMarker key={`${marker.key}:${colorScheme}`} marker={marker} />
      ))}
    </MapView>
  );
}

function MapUnavailableNotice({ padding }: MapSurfaceProps) {
  const { land, label } = useMapColors();
  const noticeStyle = {
    backgroundColor: land,
    paddingTop: padding?.top,
    paddingBottom: padding?.bottom,
  };
  return (
    <View style={[styles.notice, noticeStyle]}>
      <Icon name="map-outline" size={32} color={label} />
      <Text variant="metadata" color={label} align="center">
        The map is not available in this version.
      </Text>
    </View>
  );
}

export function MapSurface(props: MapSurfaceProps) {
  return canMountMapView() ? <NativeMap {...props} /> : <MapUnavailableNotice {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 6 },
});
