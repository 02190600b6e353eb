import { OperatorError } from '../operator-error.js';

const MAX_LISTED_ERROR_COUNT = 50;

/** The errors of one import, reported together so that the operator can correct them in one pass. */
export class ImportError extends OperatorError {
  constructor(messages: string[], source = 'The file') {
    const lines = messages.slice(0, MAX_LISTED_ERROR_COUNT);
    if (messages.length > lines.length) lines.push(`and ${messages.length - lines.length} more`);
    const errorCount = messages.length === 1 ? '1 error' : `${messages.length} errors`;
    super([`${source} has ${errorCount}. Nothing was imported.`, ...lines].join('\n  '));
  }
}

export function formatCellError(rowNumber: number, column: string, message: string): string {
  return `Row ${rowNumber}, column ${column}: ${message}`;
}
