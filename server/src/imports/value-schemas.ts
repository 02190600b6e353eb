import * as v from 'valibot';

const TRUE_VALUES = ['true', 'yes', 'y', '1'];
const FALSE_VALUES = ['false', 'no', 'n', '0'];

/** An empty cell gives undefined. */
export const booleanCellSchema = v.pipe(
  v.string(),
  v.toLowerCase(),
  v.values(
    ['', ...TRUE_VALUES, ...FALSE_VALUES],
    ({ received }) => `must be true, false, yes, no, 1 or 0, received ${received}`,
  ),
  v.transform((cell) => (cell === '' ? undefined : TRUE_VALUES.includes(cell))),
);

/** One line of text, which may be empty. */
export function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.transform((text) => text.replace(/\s+/g, ' ').trim().normalize()),
    v.regex(/^\P{Cc}*$/u, 'must not contain control characters'),
    v.maxLength(maxLength, `must have at most ${maxLength} characters`),
  );
}

export function createRequiredTextSchema(maxLength: number) {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty('is required'));
}
