import * as v from 'valibot';

// The US dates an advisory by its day, which may not have begun in UTC.
const MAX_FUTURE_OFFSET_MS = 2 * 24 * 60 * 60 * 1000;

/** A time in the future is refused, because no later import could replace its entry. */
const publicationTimeSchema = v.pipe(
  v.date(),
  v.check(
    (time) => time.getTime() < Date.now() + MAX_FUTURE_OFFSET_MS,
    'must not be in the future',
  ),
  v.transform((time) => time.toISOString()),
);

export const isoTimeSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.toDate(),
  publicationTimeSchema,
);

export const unixTimeSchema = v.pipe(
  v.number(),
  v.transform((seconds) => new Date(seconds * 1000)),
  publicationTimeSchema,
);

export const slugSchema = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.transform((slug) => encodeURIComponent(slug)),
);
