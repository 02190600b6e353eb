import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { OperatorError } from '../operator-error.js';

const MAX_FILE_SIZE_MB = 25;
const MAX_BYTE_COUNT = MAX_FILE_SIZE_MB * 1024 * 1024;

/** Reads a UTF-8 file, without its byte order mark. */
export async function readTextFile(path: string): Promise<string> {
  // `end` is inclusive, so an oversized file yields one byte more than the limit.
  const bytes = await buffer(createReadStream(path, { end: MAX_BYTE_COUNT })).catch(
    (error: NodeJS.ErrnoException) => {
      const reason = error.code === 'ENOENT' ? 'the file does not exist' : error.message;
      throw new OperatorError(`Cannot read ${path}: ${reason}`);
    },
  );
  if (bytes.length === 0) throw new OperatorError(`${path} is empty`);
  if (bytes.length > MAX_BYTE_COUNT) {
    throw new OperatorError(`${path} is larger than the limit of ${MAX_FILE_SIZE_MB} MB`);
  }

  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new OperatorError(
      `${path} is not UTF-8 text. Save it as UTF-8 (in a spreadsheet, "CSV UTF-8").`,
    );
  }
}
