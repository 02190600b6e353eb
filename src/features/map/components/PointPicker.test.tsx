import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { FAKE_MAP_PRESS_POINT, FakeMapSurface } from '../../../../test/fakes/MapSurface';
import { createFakeServices } from '../../../../test/fakes/services';
import { ServicesContext } from '../../../services/DeviceServices';
import type { MapRegion } from '../../../services/map';
import { OVERVIEW_REGION } from '../regions';
import { PointPicker } from './PointPicker';

function TestPicker(props: Omit<ComponentProps<typeof PointPicker>, 'onChange'>) {
  return (
    <ServicesContext value={createFakeServices()}>
      <PointPicker onChange={jest.fn()} {...props} />
    </ServicesContext>
  );
}

function getCameraRegion(): MapRegion {
  return screen.UNSAFE_getByType(FakeMapSurface).props.cameraRegion;
}

it('moves the camera to a point that was set outside the map', () => {
  render(<TestPicker point={null} />);

  screen.rerender(<TestPicker point={{ lat: 51.5, lon: -0.1 }} />);

  expect(getCameraRegion()).toMatchObject({ latitude: 51.5, longitude: -0.1 });
});

it('keeps the camera still for a tapped point with no circle', () => {
  render(<TestPicker point={null} />);

  fireEvent.press(screen.getByLabelText('Map'));
  screen.rerender(<TestPicker point={FAKE_MAP_PRESS_POINT} />);

  expect(getCameraRegion()).toBe(OVERVIEW_REGION);
});

it('zooms out to show a larger circle', () => {
  const circleDiameterDegrees = 9;
  render(<TestPicker point={FAKE_MAP_PRESS_POINT} radiusKm={5} />);

  screen.rerender(<TestPicker point={FAKE_MAP_PRESS_POINT} radiusKm={500} />);

  expect(getCameraRegion().latitudeDelta).toBeGreaterThan(circleDiameterDegrees);
});
