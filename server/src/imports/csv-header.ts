import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;
const COLUMN_SYNONYMS = new Map([
  ['emailaddress', 'email'],
  ['canceled', 'cancelled'],
]);

export interface CsvHeader {
  delimiter: string;
  rowNumber: number;
  /** The schema key of each column, or undefined for a column that is not imported. */
  keys: (string | undefined)[];
}

/** Makes "Trip Reference", "trip_reference" and "tripReference" equal. */
function normalizeColumnName(name: string): string {
  const normalizedName = name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  return COLUMN_SYNONYMS.get(normalizedName) ?? normalizedName;
}

export function formatColumnName(key: string): string {
  return key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function countKnownColumns({ keys }: CsvHeader): number {
  return keys.filter(Boolean).length;
}

/**
 * Finds the row and delimiter that yield the most of `schemaKeys`. Papa Parse's own detection
 * compares field counts, which a title row above the header defeats.
 */
export function findHeader(text: string, schemaKeys: string[]): CsvHeader {
  const keyByName = new Map(schemaKeys.map((key) => [normalizeColumnName(key), key]));
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER }).data.map(
      (cells, index): CsvHeader => ({
        delimiter,
        rowNumber: index + 1,
        keys: cells.map((cell) => keyByName.get(normalizeColumnName(cell))),
      }),
    ),
  );
  return candidates.reduce(
    (best, header) => (countKnownColumns(header) > countKnownColumns(best) ? header : best),
    { delimiter: ',', rowNumber: 1, keys: [] },
  );
}

export function listHeaderErrors({ rowNumber, keys }: CsvHeader, requiredKeys: string[]): string[] {
  const knownKeys = keys.filter((key) => key !== undefined);
  const missingKeys = requiredKeys.filter((key) => !knownKeys.includes(key));
  const repeatedKeys = knownKeys.filter((key, index) => knownKeys.indexOf(key) < index);
  return [
    ...missingKeys.map((key) => `has no column ${formatColumnName(key)}`),
    ...repeatedKeys.map((key) => `repeats the column ${formatColumnName(key)}`),
  ].map((message) => `Row ${rowNumber}: the header ${message}`);
}
