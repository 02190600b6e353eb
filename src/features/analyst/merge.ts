import { shallowEqual } from 'react-redux';

/** A form's values when it was opened (`base`), as edited (`local`) and as now stored (`remote`). */
export interface Conflict<Values> {
  base: Values;
  local: Values;
  remote: Values;
}

export function listChangedKeys<Values extends object>(
  base: Values,
  values: Values,
): (keyof Values)[] {
  const keys = Object.keys(values) as (keyof Values)[];
  return keys.filter((key) => !shallowEqual(base[key], values[key]));
}

export function pickChanges<Values extends object>(base: Values, values: Values): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const key of listChangedKeys(base, values)) changes[key] = values[key];
  return changes;
}

/** A three-way merge in which `local` wins the fields that both sides changed. */
export function mergeChanges<Values extends object>({
  base,
  local,
  remote,
}: Conflict<Values>): Values {
  return { ...remote, ...pickChanges(base, local) };
}

/** The fields that the two sides changed to different values. */
export function listConflictingKeys<Values extends object>({
  base,
  local,
  remote,
}: Conflict<Values>): (keyof Values)[] {
  const localKeys = listChangedKeys(base, local);
  return listChangedKeys(base, remote).filter(
    (key) => localKeys.includes(key) && !shallowEqual(local[key], remote[key]),
  );
}
