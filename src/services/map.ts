import type { ReactNode } from 'react';
import type { Coordinates } from '../api/generated/types.gen';

/** A centre and a span in degrees. Across the antimeridian, Android reports `longitudeDelta` - 360. */
export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapMarker {
  /** Android draws `content` once per key, so the key must change whenever `content` does. */
  key: string;
  point: Coordinates;
  label: string;
  /** Drawn with its centre on `point`, and clipped to its own size. */
  content: ReactNode;
  zIndex?: number;
  onPress?: () => void;
}

export interface MapSurfaceProps {
  label: string;
  /** The camera starts here, and moves each time that a different object is passed. */
  cameraRegion: MapRegion;
  markers: MapMarker[];
  circle?: { center: Coordinates; radiusKm: number };
  /** Shows the location dot, which a phone then keeps current itself. Pass it only with permission. */
  userPosition?: Coordinates;
  /** The edges that other views cover. Regions and the provider's legal label stay inside them. */
  padding?: { top: number; bottom: number };
  onPress?: (point: Coordinates) => void;
  /** Called when the map appears and after each move. Never called in a build that has no map. */
  onRegionChange?: (visibleRegion: MapRegion) => void;
}
