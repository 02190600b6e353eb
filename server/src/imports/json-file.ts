import * as v from 'valibot';
import { OperatorError } from '../operator-error.js';
import { ImportError } from './import-error.js';
import { readTextFile } from './text-file.js';

function parseJson(text: string, path: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`${path} is not valid JSON: ${(error as SyntaxError).message}`);
  }
}

/** For example "Item 2, field entitlements.tracking". Items count from 1. */
function formatLocation({ path }: v.BaseIssue<unknown>): string {
  if (!path) return 'Top level';
  const keys = path.map(({ key }) => key);
  const [firstKey, ...fieldKeys] = keys;
  if (typeof firstKey !== 'number') return `Field ${keys.join('.')}`;
  const item = `Item ${firstKey + 1}`;
  return fieldKeys.length > 0 ? `${item}, field ${fieldKeys.join('.')}` : item;
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  if (issue.input === undefined) return 'is required';
  return issue.expected === 'never' ? 'is not a known field' : issue.message;
}

export async function readJsonFile<Schema extends v.GenericSchema>(
  path: string,
  schema: Schema,
): Promise<v.InferOutput<Schema>> {
  const value = parseJson(await readTextFile(path), path);
  const result = v.safeParse(schema, value, { abortPipeEarly: true });
  if (result.success) return result.output;

  const errors = result.issues.map((issue) => `${formatLocation(issue)}: ${describeIssue(issue)}`);
  throw new ImportError(errors, path);
}
