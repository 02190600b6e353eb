import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { writeTemporaryFile } from '../../test/temporary-file.js';
import { readCsvFile } from './csv-file.js';
import { booleanCellSchema, createRequiredTextSchema } from './value-schemas.js';

const rowSchema = v.object({
  cityName: createRequiredTextSchema(20),
  active: v.optional(booleanCellSchema),
});

async function readRows(content: string | Buffer) {
  return readCsvFile(await writeTemporaryFile(content), rowSchema);
}

describe('readCsvFile', () => {
  it.each([
    ['commas', 'city_name,active\nZürich,true\nLagos,false\n'],
    ['semicolons', 'city_name;active\nZürich;true\nLagos;false'],
    ['tabs', 'city_name\tactive\nZürich\ttrue\nLagos\tfalse'],
    ['a byte order mark', '\uFEFF"city_name",active\nZürich,true\nLagos,false'],
    ['mixed line endings', 'city_name,active\r\nZürich,true\nLagos,false\r'],
    ['other header case and order', 'ACTIVE,City Name\ntrue,Zürich\nfalse,Lagos'],
    ['extra columns', 'id,city_name,active,\n1,Zürich,true,\n2,Lagos,false,'],
    ['empty rows', '\ncity_name,active\n\nZürich,true\n , \nLagos,false\n,\n'],
    ['a title row', 'Cities, offices, March\ncity_name;active\nZürich;true\nLagos;false'],
    ['padded cells', 'city_name, active\n Zürich\u00A0, true\nLagos , false'],
    ['decomposed accents', 'city_name,active\nZu\u0308rich,true\nLagos,false'],
    ['other spellings of a boolean', 'city_name,active\nZürich,YES\nLagos,0'],
  ])('reads a file with %s', async (_case, content) => {
    expect(await readRows(content)).toMatchObject([
      { cityName: 'Zürich', active: true },
      { cityName: 'Lagos', active: false },
    ]);
  });

  it('reads a file with one column', async () => {
    expect(await readRows('city_name\nLagos')).toEqual([{ cityName: 'Lagos', rowNumber: 2 }]);
  });

  it('reads the other spellings of a column name', async () => {
    const path = await writeTemporaryFile('E-mail Address,Canceled\ntraveller@example.com,yes');

    const rows = await readCsvFile(path, v.object({ email: v.string(), cancelled: v.string() }));

    expect(rows).toMatchObject([{ email: 'traveller@example.com', cancelled: 'yes' }]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const rows = await readRows('Title\n\ncity_name\n"New\nYork"\n\nLagos');

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  it('names the row and column of every error', async () => {
    const result = readRows('city_name,active\n,true\nLagos,maybe');

    await expect(result).rejects.toThrow(
      [
        'has 2 errors. Nothing was imported.',
        'Row 2, column city_name: is required',
        'Row 3, column active: must be true, false, yes, no, 1 or 0, received "maybe"',
      ].join('\n  '),
    );
  });

  it.each([
    ['Row 1: the header has no column city_name', 'town,active\nLagos,true'],
    ['Row 1: the header repeats the column active', 'city_name,active,Active\nLagos,1,0'],
    ['Row 2: has more cells than the header', 'city_name\nKigali, Rwanda'],
    ['Row 3: Quoted field unterminated', 'city_name\nLagos\n"Kigali\nNairobi'],
    ['Row 2, column city_name: must not contain control characters', 'city_name\nLa\0gos'],
    ['and 10 more', `city_name,active${'\n,true'.repeat(60)}`],
    ['has 100001 rows. The limit is 100000.', `city_name${'\nLagos'.repeat(100_001)}`],
    ['is larger than the limit of 25 MB', Buffer.alloc(25 * 1024 * 1024 + 1)],
    ['is empty', ''],
    ['is not UTF-8 text', Buffer.from('city_name\nZürich', 'latin1')],
  ])('reports "%s"', async (expectedMessage, content) => {
    await expect(readRows(content)).rejects.toThrow(expectedMessage);
  });
});
