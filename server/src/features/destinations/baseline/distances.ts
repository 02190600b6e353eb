import { sql } from 'kysely';
import type { Database } from '../../../database/connection.js';
import { buildDistanceKm } from '../../matching/geometry.js';
import type { BaselineFiles } from './files.js';

function listNames({ name, aliases }: BaselineFiles['cities'][number]): string[] {
  return [name, ...aliases];
}

/** Each name of each city that has a mission. Of two cities with one name, the larger has it. */
function listMissionCities({ cities, embassies }: BaselineFiles) {
  const citiesBySize = cities.toSorted((first, second) => second.population - first.population);
  return embassies.flatMap(({ city: cityName, countryCode, hostCountryCode }) => {
    const city = citiesBySize.find(
      (row) => row.countryCode === hostCountryCode && listNames(row).includes(cityName),
    );
    if (!city) return [];
    return listNames(city).map((key) => ({ countryCode, key, lat: city.lat, lon: city.lon }));
  });
}

/** Returns each city's distances to its airports and to its country's missions, by GeoNames id. */
export async function measureCityDistances(
  database: Database,
  files: BaselineFiles,
): Promise<Map<number, Record<string, number>>> {
  const missionCities = listMissionCities(files);
  const airports = files.airports.map(({ iataCode, lat, lon }) => ({ key: iataCode, lat, lon }));
  const origins = files.cities.map(({ geonamesId, countryCode, airportCodes, lat, lon }) => ({
    id: geonamesId,
    lat,
    lon,
    targets: [
      ...airports.filter(({ key }) => airportCodes.includes(key)),
      ...missionCities.filter((target) => target.countryCode === countryCode),
    ],
  }));

  const distanceKm = buildDistanceKm(
    { lat: sql.ref('origin.lat'), lon: sql.ref('origin.lon') },
    { lat: sql.ref('target.lat'), lon: sql.ref('target.lon') },
  );
  const { rows } = await sql<{ id: number; distancesKm: Record<string, number> }>`
    select origin.id, jsonb_object_agg(target.key, round(${distanceKm})) as distances_km
    from jsonb_to_recordset(${JSON.stringify(origins)})
        as origin(id integer, lat float8, lon float8, targets jsonb),
      jsonb_to_recordset(origin.targets) as target(key text, lat float8, lon float8)
    group by origin.id`.execute(database);
  return new Map(rows.map(({ id, distancesKm }) => [id, distancesKm]));
}
