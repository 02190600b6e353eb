import * as v from 'valibot';
import type { CsvRow } from '../../imports/csv-file.js';
import {
  booleanCellSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../../imports/value-schemas.js';
import { emailSchema } from '../accounts/users.js';

/** A cancelled row needs only its e-mail address and reference, so the other cells may be empty here. */
export const tripRowSchema = v.object({
  email: emailSchema,
  tripReference: createRequiredTextSchema(100),
  title: createTextSchema(200),
  type: createTextSchema(20),
  from: createTextSchema(200),
  to: createTextSchema(200),
  startAt: createTextSchema(60),
  endAt: createTextSchema(60),
  cancelled: v.optional(booleanCellSchema),
});

export type TripRow = CsvRow<typeof tripRowSchema>;

/** A fault in one cell. The import collects these from all rows. */
export class CellError extends Error {
  constructor(
    readonly column: string,
    message: string,
  ) {
    super(message);
  }
}
