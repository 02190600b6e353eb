import { fireEvent, render, screen } from '@testing-library/react-native';
import { FAKE_MAP_PRESS_POINT, FakeMapSurface } from '../../../../test/fakes/MapSurface';
import { createTestProviders } from '../../../../test/providers';
import type { MapRegion } from '../../../services/map';
import { OVERVIEW_REGION } from '../regions';
import { PointPicker } from './PointPicker';

const { wrapper } = createTestProviders();
const onChange = jest.fn();

function getCameraRegion(): MapRegion {
  return screen.UNSAFE_getByType(FakeMapSurface).props.cameraRegion;
}

it('moves the camera to a point that was set outside the map', () => {
  render(<PointPicker onChange={onChange} point={null} />, { wrapper });

  screen.rerender(<PointPicker onChange={onChange} point={{ lat: 51.5, lon: -0.1 }} />);

  expect(getCameraRegion()).toMatchObject({ latitude: 51.5, longitude: -0.1 });
});

it('keeps the camera still for a tapped point with no circle', () => {
  render(<PointPicker onChange={onChange} point={null} />, { wrapper });

  fireEvent.press(screen.getByLabelText('Map'));
  screen.rerender(<PointPicker onChange={onChange} point={FAKE_MAP_PRESS_POINT} />);

  expect(getCameraRegion()).toBe(OVERVIEW_REGION);
});

it('zooms out to show a larger circle', () => {
  const circleDiameterDegrees = 9;
  render(<PointPicker onChange={onChange} point={FAKE_MAP_PRESS_POINT} radiusKm={5} />, {
    wrapper,
  });

  screen.rerender(<PointPicker onChange={onChange} point={FAKE_MAP_PRESS_POINT} radiusKm={500} />);

  expect(getCameraRegion().latitudeDelta).toBeGreaterThan(circleDiameterDegrees);
});
