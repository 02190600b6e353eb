import { act, renderHook } from '@testing-library/react-native';
import { useMapCamera } from './useMapCamera';

const LONDON = { lat: 51.5, lon: -0.1 };
const NAIROBI = { lat: -1.29, lon: 36.82 };
const NO_SUBJECTS = { focusedIncident: undefined, position: undefined, incidents: [] };

it('moves from the incidents to a position that arrives later', () => {
  const subjects = { ...NO_SUBJECTS, incidents: [LONDON] };
  const { result, rerender } = renderHook(useMapCamera, { initialProps: subjects });

  rerender({ ...subjects, position: NAIROBI });

  expect(result.current.cameraRegion.longitude).toBe(NAIROBI.lon);
});

it('stays on the focused incident when a position arrives', () => {
  const subjects = { ...NO_SUBJECTS, focusedIncident: LONDON };
  const { result, rerender } = renderHook(useMapCamera, { initialProps: subjects });

  rerender({ ...subjects, position: NAIROBI });

  expect(result.current.cameraRegion.longitude).toBe(LONDON.lon);
});

it('ignores a position that arrives after automatic moves are cancelled', () => {
  const subjects = { ...NO_SUBJECTS, incidents: [LONDON] };
  const { result, rerender } = renderHook(useMapCamera, { initialProps: subjects });
  act(() => result.current.cancelAutomaticMoves());

  rerender({ ...subjects, position: NAIROBI });

  expect(result.current.cameraRegion.longitude).toBe(LONDON.lon);
});
