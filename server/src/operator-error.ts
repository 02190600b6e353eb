/** A fault in a setting, argument or input file. Commands print its message with no stack trace. */
export class OperatorError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
