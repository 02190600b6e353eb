import Papa from 'papaparse';
import * as v from 'valibot';
import { OperatorError } from '../operator-error.js';
import { findHeader, formatColumnName, listHeaderErrors, type CsvHeader } from './csv-header.js';
import { formatCellError, ImportError } from './import-error.js';
import { readTextFile } from './text-file.js';

const MAX_ROW_COUNT = 100_000;

type RowSchema = v.ObjectSchema<v.ObjectEntries, undefined>;

/** `rowNumber` is the number that a spreadsheet shows for the row. */
export type CsvRow<Schema extends RowSchema> = v.InferOutput<Schema> & { rowNumber: number };

/** Returns the non-empty rows below `header`, with trimmed cells. */
function parseDataRows(text: string, header: CsvHeader, path: string) {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter });
  const [syntaxError] = errors;
  if (syntaxError) {
    throw new ImportError([`Row ${(syntaxError.row ?? 0) + 1}: ${syntaxError.message}`], path);
  }

  const rows = data.flatMap((cells, index) =>
    index >= header.rowNumber && cells.some((cell) => cell.trim())
      ? { rowNumber: index + 1, cells: cells.map((cell) => cell.trim()) }
      : [],
  );
  if (rows.length > MAX_ROW_COUNT) {
    throw new OperatorError(`${path} has ${rows.length} rows. The limit is ${MAX_ROW_COUNT}.`);
  }
  return rows;
}

/**
 * Reads a CSV file and validates each row. The keys of `schema` are the column names in camelCase,
 * and a column may be absent only if its entry is `v.optional`. An empty cell is an empty string.
 */
export async function readCsvFile<Schema extends RowSchema>(
  path: string,
  schema: Schema,
): Promise<CsvRow<Schema>[]> {
  // Papa Parse expects one kind of line ending in a file.
  const text = (await readTextFile(path)).replace(/\r\n?/g, '\n');
  const schemaKeys = Object.keys(schema.entries);
  const requiredKeys = schemaKeys.filter((key) => schema.entries[key]?.type !== 'optional');
  const header = findHeader(text, schemaKeys);
  const errors = listHeaderErrors(header, requiredKeys);
  if (errors.length > 0) throw new ImportError(errors, path);

  const rows: CsvRow<Schema>[] = [];
  for (const { rowNumber, cells } of parseDataRows(text, header, path)) {
    if (cells.slice(header.keys.length).some(Boolean)) {
      const advice = `Put quotes around a value that contains ${JSON.stringify(header.delimiter)}.`;
      errors.push(`Row ${rowNumber}: has more cells than the header. ${advice}`);
      continue;
    }
    const entries = header.keys.flatMap((key, index) => (key ? [[key, cells[index] ?? '']] : []));
    const result = v.safeParse(schema, Object.fromEntries(entries), { abortPipeEarly: true });
    if (result.success) rows.push({ ...result.output, rowNumber });
    for (const issue of result.issues ?? []) {
      const column = formatColumnName(String(issue.path?.[0].key));
      errors.push(formatCellError(rowNumber, column, issue.message));
    }
  }
  if (errors.length > 0) throw new ImportError(errors, path);
  return rows;
}
