import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import type { MapSurfaceProps } from '../../src/services/map';

/** The point that a press on the fake map reports. */
export const FAKE_MAP_PRESS_POINT = { lat: -4.05, lon: 39.66 };

/** Shows exactly `cameraRegion`, and every marker that it is given. */
export function FakeMapSurface({
  label,
  cameraRegion,
  markers,
  userPosition,
  onPress,
  onRegionChange,
}: MapSurfaceProps) {
  useEffect(() => onRegionChange?.(cameraRegion), [cameraRegion, onRegionChange]);

  return (
    <View>
      <Pressable aria-label={label} onPress={() => onPress?.(FAKE_MAP_PRESS_POINT)} />
      {userPosition && <View accessible role="img" aria-label="Your location" />}
      {markers.map((marker) => (
        <Pressable
          key={marker.key}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.label}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}
