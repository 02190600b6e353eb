import type { Database } from '../../database/connection.js';
import { OperatorError } from '../../operator-error.js';

/** In a transaction, the row lock makes imports for one organisation run one after another. */
export function getOrganisationBySlug(database: Database, slug: string) {
  return database
    .selectFrom('organisations')
    .select(['id', 'subscriptionActive'])
    .where('slug', '=', slug)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new OperatorError(`No organisation has the slug "${slug}"`));
}
