import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { extractDate } from '../destinations/provenance.js';
import type { FileResult, ImportResult, LevelChange } from './import-advisories.js';

function formatTable(header: string[], rows: string[][]): string {
  const lines = [header, ...rows];
  const widths = header.map((_, index) =>
    Math.max(...lines.map((cells) => cells[index]?.length ?? 0)),
  );
  return lines
    .map((cells) =>
      cells
        .map((cell, index) => cell.padEnd(widths[index] ?? 0))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}

function formatFileRow({
  path,
  generatedAt,
  levelCountryCodes,
  textCountryCodes,
}: FileResult): string[] {
  const outcome =
    levelCountryCodes.length + textCountryCodes.length === 0
      ? 'unchanged: the same as or older than the stored data'
      : `newer levels: ${levelCountryCodes.length}, newer texts: ${textCountryCodes.length}`;
  const age = formatDistanceToNowStrict(generatedAt, { unit: 'day' });
  return [path, extractDate(generatedAt), age, outcome];
}

function formatLevelRow({
  name,
  previousLevel,
  riskLevel,
  raisedAdvisoryLevel,
}: LevelChange): string[] {
  const note = raisedAdvisoryLevel
    ? ` (set by an analyst; the advisory implies ${raisedAdvisoryLevel})`
    : '';
  return [name, String(previousLevel), `${riskLevel}${note}`];
}

export function formatImportReport({
  fileResults,
  levelChanges,
  changedPageCount,
}: ImportResult): string {
  const unmappedRows = fileResults.flatMap(({ unmappedEntries }) =>
    unmappedEntries.map(({ name, reason }) => [name, reason]),
  );
  return [
    formatTable(['File', 'Date', 'Age', 'Result'], fileResults.map(formatFileRow)),
    `Country and city pages changed: ${changedPageCount}.`,
    levelChanges.length > 0
      ? formatTable(['Country', 'Previous level', 'Level'], levelChanges.map(formatLevelRow))
      : "No country's risk level changed.",
    unmappedRows.length > 0
      ? formatTable(['Not mapped', 'Reason'], unmappedRows)
      : 'Every entry was mapped.',
  ].join('\n\n');
}
