import { expect, it } from 'vitest';
import {
  buildCanadaIndex,
  buildCanadaPage,
  buildUkPage,
  buildUsItem,
  readTestAdvisoryFile,
} from '../../../test/factories/advisories.js';

it('refuses an empty US list', async () => {
  await expect(readTestAdvisoryFile('us', [])).rejects.toThrow('is empty');
});

it('refuses an empty Canadian index', async () => {
  await expect(readTestAdvisoryFile('canada', buildCanadaIndex())).rejects.toThrow('is empty');
});

it.each([
  ['canada', [buildUsItem('jpn', 1)]],
  ['uk', buildCanadaPage({ code: 'JP' })],
  ['us', buildUkPage({ slug: 'japan' })],
] as const)("refuses another government's file as %s", async (source, content) => {
  await expect(readTestAdvisoryFile(source, content)).rejects.toThrow(`--source ${source}`);
});

it('refuses a file that is dated in the future', async () => {
  const page = buildCanadaPage({ code: 'JP', publishedAt: '2999-01-01T00:00:00Z' });

  await expect(readTestAdvisoryFile('canada', page)).rejects.toThrow('must not be in the future');
});

it('refuses an unknown UK status instead of reading it as no warning', async () => {
  const page = buildUkPage({ slug: 'japan', statuses: ['leave_now'] });

  await expect(readTestAdvisoryFile('uk', page)).rejects.toThrow('alert_status');
});
