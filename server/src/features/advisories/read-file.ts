import type { Government } from '../../http/generated/types.gen.js';
import { ImportError } from '../../imports/import-error.js';
import { OperatorError } from '../../operator-error.js';
import { readCanadaFile } from './parsers/canada.js';
import type { AdvisoryFile } from './parsers/types.js';
import { readUkFile } from './parsers/uk.js';
import { readUsFile } from './parsers/us.js';

const READERS = { canada: readCanadaFile, uk: readUkFile, us: readUsFile };

export type NamedAdvisoryFile = AdvisoryFile & { path: string };

export async function readAdvisoryFile(
  path: string,
  source: Government,
): Promise<NamedAdvisoryFile> {
  try {
    return { path, ...(await READERS[source](path)) };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    throw new OperatorError(
      `${error.message}\n  Check that it is a complete file for --source ${source}.`,
    );
  }
}
