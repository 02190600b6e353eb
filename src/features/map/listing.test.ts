import { buildIncident } from '../../../dev/fake-api/builders';
import { selectListedIncidents } from './listing';

const KENYA = { latitude: 0, longitude: 37, latitudeDelta: 14, longitudeDelta: 10 };
const inNairobi = buildIncident();
const inLondon = buildIncident({ lat: 51.5, lon: -0.1 });

it('lists only the incidents in the visible region', () => {
  const listing = selectListedIncidents([inNairobi, inLondon], KENYA);

  expect(listing).toEqual({ title: '1 incident in view', incidents: [inNairobi] });
});

it('lists every incident when there is no map', () => {
  const listing = selectListedIncidents([inNairobi, inLondon]);

  expect(listing).toEqual({ title: '2 incidents worldwide', incidents: [inNairobi, inLondon] });
});
