import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { writeTemporaryFile } from '../../test/temporary-file.js';
import { readJsonFile } from './json-file.js';

const listSchema = v.array(v.object({ name: v.string() }), 'must be an array');

async function readList(content: string) {
  return readJsonFile(await writeTemporaryFile(content), listSchema);
}

describe('readJsonFile', () => {
  it('reads a file with a byte order mark', async () => {
    expect(await readList('\uFEFF[{ "name": "Lagos" }]')).toEqual([{ name: 'Lagos' }]);
  });

  it.each([
    ['is not valid JSON', '[{ "name": '],
    ['Top level: must be an array', '{}'],
    ['Item 2, field name: is required', '[{ "name": "Lagos" }, {}]'],
  ])('reports "%s"', async (expectedMessage, content) => {
    await expect(readList(content)).rejects.toThrow(expectedMessage);
  });
});
