import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns the path of a file that is deleted after the current test. */
export async function writeTemporaryFile(content: string | Buffer): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'farwatch-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'input');
  await writeFile(path, content);
  return path;
}
