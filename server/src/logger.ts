import { pino, type Logger } from 'pino';

/** Other error properties are dropped: PostgreSQL's `detail` quotes row values, coordinates included. */
function serializeError({ name, message, code, stack }: NodeJS.ErrnoException) {
  return { name, message, code, stack };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
