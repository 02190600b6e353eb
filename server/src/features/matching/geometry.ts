import { sql, type Expression } from 'kysely';

/** A value, or an SQL expression such as a column. */
export type Operand<Value> = Value | null | Expression<Value | null>;

export interface PointOperands {
  lat: Operand<number>;
  lon: Operand<number>;
}

export function referencePoint(
  table: 'alertProfiles' | 'cities' | 'incidents' | 'lastLocations',
): PointOperands {
  return { lat: sql.ref(`${table}.lat`), lon: sql.ref(`${table}.lon`) };
}

export function buildDistanceKm(from: PointOperands, to: PointOperands) {
  return sql<number>`haversine_km(${from.lat}, ${from.lon}, ${to.lat}, ${to.lon})`;
}

export function buildCircleBounds(center: PointOperands, radiusKm: Operand<number>) {
  return sql<string | null>`circle_bounds(${center.lat}, ${center.lon}, ${radiusKm})`;
}
