import { act, fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform, useColorScheme } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { IncidentPin } from '../../features/map/components/Pins';
import type { MapMarker, MapSurfaceProps } from '../map';
import { MapSurface } from './MapSurface';

// The library's own JavaScript runs. Only its native module is absent.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {},
}));

const POINT = { lat: -1.29, lon: 36.82 };
const LAT_LNG = { latitude: -1.29, longitude: 36.82 };
const NAIROBI = { ...LAT_LNG, latitudeDelta: 1, longitudeDelta: 1 };
const LONDON = { latitude: 51.5, longitude: -0.1, latitudeDelta: 2, longitudeDelta: 3 };
const isAndroid = Platform.OS === 'android';
const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();

function setBuild(executionEnvironment: ExecutionEnvironment, hasAndroidMapKey: boolean) {
  Object.assign(Constants, { executionEnvironment, expoConfig: { extra: { hasAndroidMapKey } } });
}

function buildMarker(threatLevel: number, onPress?: () => void): MapMarker {
  const label = `Level ${threatLevel}`;
  return {
    key: label,
    label,
    point: POINT,
    content: <IncidentPin threatLevel={threatLevel} />,
    onPress,
  };
}

function TestMap(props: Partial<MapSurfaceProps>) {
  return <MapSurface label="Map" cameraRegion={NAIROBI} markers={[]} {...props} />;
}

const getNativeProps = () => screen.getByLabelText('Map').props;

function emitMapEvent(handlerName: string, nativeEvent = {}) {
  act(() => {
    getNativeProps()[handlerName]({ nativeEvent });
  });
}

function renderReadyMap(props?: Partial<MapSurfaceProps>) {
  render(<TestMap {...props} />);
  emitMapEvent('onMapReady');
}

beforeEach(() => {
  animateToRegion.mockClear();
  jest.mocked(useColorScheme).mockReturnValue('light');
  setBuild(ExecutionEnvironment.Standalone, true);
});

describe('camera', () => {
  it('starts at cameraRegion', () => {
    render(<TestMap />);

    expect(getNativeProps().initialRegion).toEqual(NAIROBI);
  });

  it('moves to a new cameraRegion', () => {
    renderReadyMap();

    screen.rerender(<TestMap cameraRegion={LONDON} />);

    expect(animateToRegion).toHaveBeenLastCalledWith(LONDON, expect.any(Number));
  });

  it('defers a move until the map is ready', () => {
    render(<TestMap />);
    screen.rerender(<TestMap cameraRegion={LONDON} />);

    emitMapEvent('onMapReady');

    expect(animateToRegion.mock.calls).toEqual([[LONDON, expect.any(Number)]]);
  });

  it('stays still when only the markers change', () => {
    renderReadyMap();
    animateToRegion.mockClear();

    screen.rerender(<TestMap markers={[buildMarker(4)]} />);

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it('reports the first region and the region after each move', () => {
    const onRegionChange = jest.fn();
    renderReadyMap({ onRegionChange });

    emitMapEvent('onRegionChangeComplete', { region: LONDON });

    expect(onRegionChange.mock.calls).toEqual([[NAIROBI], [LONDON]]);
  });

  it('applies padding only once the map is ready', () => {
    render(<TestMap padding={{ top: 100, bottom: 240 }} />);
    expect(getNativeProps().mapPadding).toBeUndefined();

    emitMapEvent('onMapReady');

    expect(getNativeProps().mapPadding).toEqual({ top: 100, bottom: 240, left: 0, right: 0 });
  });
});

describe('content', () => {
  it('tells levels 4 and 5 apart by number, with no pinColor', () => {
    renderReadyMap({ markers: [buildMarker(4), buildMarker(5)] });

    expect(screen.getByRole('img', { name: 'Level 4' })).toHaveTextContent('4');
    expect(screen.getByRole('img', { name: 'Level 5' })).toHaveTextContent('5');
    expect(screen.UNSAFE_getAllByType(Marker).filter(({ props }) => props.pinColor)).toEqual([]);
  });

  it('centres a marker on its point', () => {
    renderReadyMap({ markers: [buildMarker(4)] });

    expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
      coordinate: LAT_LNG,
      anchor: { x: 0.5, y: 0.5 },
    });
  });

  it('turns tracksViewChanges off after the first layout', () => {
    renderReadyMap({ markers: [buildMarker(4)] });
    expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(true);

    fireEvent(screen.getByLabelText('Level 4'), 'layout');

    expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
  });

  it('reports a press on a marker', () => {
    const onPress = jest.fn();
    renderReadyMap({ markers: [buildMarker(4, onPress)] });

    fireEvent.press(screen.getByRole('button', { name: 'Level 4' }), {
      stopPropagation: jest.fn(),
    });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('reports the coordinates of a press on the map', () => {
    const onPress = jest.fn();
    renderReadyMap({ onPress });

    emitMapEvent('onPress', { coordinate: LAT_LNG });

    expect(onPress).toHaveBeenCalledWith(POINT);
  });

  it('draws the circle with its radius in metres', () => {
    renderReadyMap({ circle: { center: POINT, radiusKm: 25 } });

    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
      center: LAT_LNG,
      radius: 25_000,
    });
  });

  it.each([
    [POINT, true],
    [undefined, false],
  ])('maps userPosition %j to showsUserLocation %s', (userPosition, expected) => {
    renderReadyMap({ userPosition });

    expect(getNativeProps().showsUserLocation).toBe(expected);
  });

  it('restyles the map for the dark scheme', () => {
    const styleProp = isAndroid ? 'customMapStyleString' : 'userInterfaceStyle';
    renderReadyMap();
    const lightStyle = getNativeProps()[styleProp];

    jest.mocked(useColorScheme).mockReturnValue('dark');
    screen.rerender(<TestMap />);

    expect(getNativeProps()[styleProp]).not.toBe(lightStyle);
  });
});

describe('without an Android map key', () => {
  it(`mounts ${isAndroid ? 'no' : 'a'} MapView in a standalone build`, async () => {
    setBuild(ExecutionEnvironment.Standalone, false);

    await renderAsync(<TestMap />);

    expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(isAndroid ? 0 : 1);
  });

  it('mounts a MapView in Expo Go', () => {
    setBuild(ExecutionEnvironment.StoreClient, false);

    render(<TestMap />);

    expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(1);
  });
});
