import { geoCircle } from 'd3-geo';
import { useEffect, useMemo, useState, type MouseEvent, type PointerEvent } from 'react';
import { View } from 'react-native';
import { PositionDot } from '../../../src/features/map/components/Pins';
import { KM_PER_DEGREE } from '../../../src/features/map/regions';
import type { MapMarker, MapRegion, MapSurfaceProps } from '../../../src/services/map';
import { useTheme } from '../../../src/theme';
import { useMapColors } from '../../../src/theme/mapColors';
import {
  buildGridPath,
  buildPath,
  fitCamera,
  getVisibleRegion,
  listNearbyOutlines,
  projectPoint,
  unprojectOffset,
  type Camera,
  type Size,
} from './mapProjection';

const MIN_SCALE = 0.4;

function Marker({ marker, camera }: { marker: Omit<MapMarker, 'key'>; camera: Camera }) {
  const { x, y } = projectPoint(marker.point);
  return (
    <div
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.label}
      onClick={marker.onPress}
      style={{
        position: 'absolute',
        left: (x - camera.x) * camera.scale,
        top: (y - camera.y) * camera.scale,
        translate: '-50% -50%',
        zIndex: marker.zIndex,
        pointerEvents: marker.onPress ? 'auto' : 'none',
        cursor: 'pointer',
      }}
    >
      {marker.content}
    </div>
  );
}

function OutlineMap({
  cameraRegion,
  markers,
  circle,
  userPosition,
  padding = { top: 0, bottom: 0 },
  onPress,
  onRegionChange,
  size,
}: MapSurfaceProps & { size: Size }) {
  const { colors } = useTheme();
  const { land, water, border, circleFill } = useMapColors();
  const { width } = size;
  const height = size.height - padding.top - padding.bottom;
  const center = { left: width / 2, top: padding.top + height / 2 };

  const [userMove, setUserMove] = useState<{ origin: MapRegion; camera: Camera }>();
  const camera = useMemo(
    () =>
      userMove?.origin === cameraRegion
        ? userMove.camera
        : fitCamera(cameraRegion, { width, height }),
    [userMove, cameraRegion, width, height],
  );
  useEffect(
    () => onRegionChange?.(getVisibleRegion(camera, { width, height })),
    [camera, width, height, onRegionChange],
  );
  const { x, y, scale } = camera;

  function moveCamera(changes: Partial<Camera>) {
    setUserMove({ origin: cameraRegion, camera: { ...camera, ...changes } });
  }

  function handlePointerMove({ buttons, movementX, movementY }: PointerEvent) {
    if (buttons === 0) return;
    moveCamera({ x: x - movementX / scale, y: y - movementY / scale });
  }

  function handleClick({ currentTarget, clientX, clientY }: MouseEvent) {
    const { left, top } = currentTarget.getBoundingClientRect();
    onPress?.(unprojectOffset(camera, clientX - left - center.left, clientY - top - center.top));
  }

  const userDot = (
    <View style={{ padding: 20, borderRadius: 40, backgroundColor: circleFill }}>
      <PositionDot />
    </View>
  );
  const circleShape =
    circle &&
    geoCircle()
      .center([circle.center.lon, circle.center.lat])
      .radius(circle.radiusKm / KM_PER_DEGREE)();
  return (
    <>
      <svg
        aria-hidden
        {...size}
        style={{ position: 'absolute', background: water, touchAction: 'none' }}
        onPointerMove={handlePointerMove}
        onClick={handleClick}
        onWheel={({ deltaY }) =>
          moveCamera({ scale: Math.max(MIN_SCALE, scale * 2 ** (-deltaY / 300)) })
        }
      >
        <g
          transform={`translate(${center.left - x * scale} ${center.top - y * scale}) scale(${scale})`}
          strokeLinejoin="round"
        >
          {listNearbyOutlines(camera, size).map(({ id, path }) => (
            <path key={id} d={path} fill={land} stroke={border} strokeWidth={0.8 / scale} />
          ))}
          <path
            d={buildGridPath(camera, size)}
            stroke={border}
            strokeOpacity={0.3}
            strokeWidth={1 / scale}
          />
          {circleShape && (
            <path
              d={buildPath(circleShape) ?? ''}
              fill={circleFill}
              stroke={colors.primary}
              strokeWidth={2 / scale}
            />
          )}
        </g>
      </svg>
      <div style={{ position: 'absolute', ...center }}>
        {userPosition && (
          <Marker
            marker={{ point: userPosition, label: 'Your location', content: userDot }}
            camera={camera}
          />
        )}
        {markers.map((marker) => (
          <Marker key={marker.key} marker={marker} camera={camera} />
        ))}
      </div>
    </>
  );
}

/** Country outlines with drag, wheel zoom and tap. */
export function MapSurface(props: MapSurfaceProps) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      role="group"
      aria-label={props.label}
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen lower in the stack is hidden and measures zero.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <OutlineMap {...props} size={size} />}
    </View>
  );
}
