import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { createUrlSchema, parseEnvironment } from '../../../config.js';
import { OperatorError } from '../../../operator-error.js';

const httpUrlSchema = createUrlSchema('https', 'http');

/** Turns a path into the file's parsed content. Errors omit the content, which is secret. */
function createFileSchema<Output>(contentSchema: v.GenericSchema<string, Output>, message: string) {
  return v.pipe(
    v.string(),
    v.rawTransform<string, Output>(({ dataset, addIssue, NEVER }) => {
      try {
        return v.parse(contentSchema, readFileSync(dataset.value, 'utf8'));
      } catch {
        addIssue({ message });
        return NEVER;
      }
    }),
  );
}

const privateKeySchema = v.pipe(
  v.string(),
  v.transform((pem) => createPrivateKey(pem)),
);

const apnsKeySchema = v.pipe(
  privateKeySchema,
  v.check((key) => key.asymmetricKeyDetails?.namedCurve === 'prime256v1'),
);

const serviceAccountSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    project_id: v.string(),
    client_email: v.string(),
    private_key: v.pipe(
      privateKeySchema,
      v.check((key) => key.asymmetricKeyType === 'rsa'),
    ),
    token_uri: httpUrlSchema,
  }),
);

const apnsSchema = v.object({
  APNS_URL: v.optional(httpUrlSchema, 'https://api.push.apple.com'),
  APNS_KEY_FILE: createFileSchema(apnsKeySchema, 'must name a readable .p8 file with a P-256 key'),
  APNS_KEY_ID: v.string(),
  APNS_TEAM_ID: v.string(),
  APNS_TOPIC: v.string(),
});

const fcmSchema = v.object({
  FCM_URL: v.optional(httpUrlSchema, 'https://fcm.googleapis.com'),
  FCM_SERVICE_ACCOUNT_FILE: createFileSchema(
    serviceAccountSchema,
    'must name a readable JSON file with project_id, client_email, private_key and token_uri',
  ),
});

export type ApnsConfig = v.InferOutput<typeof apnsSchema>;
export type FcmConfig = v.InferOutput<typeof fcmSchema>;
export type ServiceAccount = v.InferOutput<typeof serviceAccountSchema>;

export interface PushConfig {
  apns?: ApnsConfig;
  fcm?: FcmConfig;
}

const APNS_CREDENTIAL_NAMES = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_TOPIC'];

/** A platform is off when none of its credentials is set. A partly set group is an error. */
export function loadPushConfig(environment: NodeJS.ProcessEnv): PushConfig {
  const hasApns = APNS_CREDENTIAL_NAMES.some((name) => environment[name]);
  const hasFcm = Boolean(environment.FCM_SERVICE_ACCOUNT_FILE);
  if (!hasApns && !hasFcm) {
    throw new OperatorError(
      [
        'No push provider is configured. Set at least one group:',
        `iOS: ${APNS_CREDENTIAL_NAMES.join(', ')}`,
        'Android: FCM_SERVICE_ACCOUNT_FILE',
      ].join('\n  '),
    );
  }
  return {
    apns: hasApns ? parseEnvironment(apnsSchema, environment) : undefined,
    fcm: hasFcm ? parseEnvironment(fcmSchema, environment) : undefined,
  };
}
