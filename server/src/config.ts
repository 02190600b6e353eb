import * as v from 'valibot';
import { OperatorError } from './operator-error.js';

export function createUrlSchema(...schemes: string[]) {
  const message = `must be a URL that starts with ${schemes.join(':// or ')}://`;
  return v.pipe(
    v.string(),
    v.url(message),
    v.check((url) => schemes.some((scheme) => url.startsWith(`${scheme}://`)), message),
  );
}

function createIntegerSchema(minimum: number, maximum: number) {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(minimum, message),
    v.maxValue(maximum, message),
  );
}

function createEnumSchema<const Value extends string>(...values: Value[]) {
  return v.picklist(values, `must be one of ${values.join(', ')}`);
}

const portSchema = createIntegerSchema(0, 65_535);

const configSchema = v.object({
  DATABASE_URL: createUrlSchema('postgres', 'postgresql'),
  DATABASE_POOL_SIZE: v.optional(createIntegerSchema(4, 200), '10'),
  PROCESS_ROLE: v.optional(createEnumSchema('all', 'api', 'worker'), 'all'),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(portSchema, '4000'),
  PUBLIC_URL: createUrlSchema('https', 'http'),
  TRUST_PROXY_HOP_COUNT: v.optional(createIntegerSchema(0, 10), '0'),
  METRICS_HOST: v.optional(v.string(), '127.0.0.1'),
  METRICS_PORT: v.optional(portSchema),
  LOG_LEVEL: v.optional(createEnumSchema('debug', 'info', 'warn', 'error', 'silent'), 'info'),
  SMTP_URL: createUrlSchema('smtp', 'smtps'),
  MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must contain an e-mail address')),
  SSO_REDIRECT_URIS: v.pipe(
    v.optional(v.string(), 'farwatch://sso'),
    v.transform((list) => list.split(',').map((uri) => uri.trim())),
    v.everyItem((uri) => URL.canParse(uri), 'must be a comma-separated list of URIs'),
  ),
});

export type Config = v.InferOutput<typeof configSchema>;

/** Treats an empty variable as unset. Errors name the variable but not its value, which may be secret. */
export function parseEnvironment<Schema extends v.GenericSchema>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): v.InferOutput<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = v.safeParse(schema, variables, { abortPipeEarly: true });
  if (result.success) return result.output;

  const messages = result.issues.map(
    (issue) => `${v.getDotPath(issue)} ${issue.input === undefined ? 'is not set' : issue.message}`,
  );
  throw new OperatorError(['Invalid configuration:', ...messages].join('\n  '));
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(v.pick(configSchema, ['DATABASE_URL']), environment).DATABASE_URL;
}
