import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { concurrently } from 'concurrently';
import { lanNetwork } from 'lan-network';
import demoAccounts from './demo-data/accounts.json';
import { DEFAULT_API_PORT, DEFAULT_EXPO_PORT } from './ports';

/** Its timer does not keep the process alive, so a server that fails to start ends the wait. */
async function waitUntilHealthy(apiPort: number): Promise<void> {
  const checkHealth = () =>
    fetch(`http://127.0.0.1:${apiPort}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await checkHealth())) await sleep(500, undefined, { ref: false });
}

function printInstructions(previewUrl: string): void {
  const users = demoAccounts.organisations.flatMap((organisation) => organisation.users);
  console.log(
    [
      '',
      `Farwatch preview: ${previewUrl}`,
      `Test logins, with the password ${demoAccounts.password}:`,
      ...users.map(({ email, description }) => `  ${email.padEnd(24)}${description}`),
      '',
    ].join('\n'),
  );
}

/** Runs `apiCommand` and Expo, both reachable from a phone on the same network. */
async function main(apiCommand: string): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const lanHost = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? (await lanNetwork()).address;
  const apiPort = Number(process.env.PORT ?? DEFAULT_API_PORT);
  const expoPort = Number(process.env.EXPO_PORT ?? DEFAULT_EXPO_PORT);
  const apiUrl = `http://${lanHost}:${apiPort}`;
  const redirectUris = [
    'farwatch://sso',
    `exp://${lanHost}:${expoPort}/--/sso`,
    ...['localhost', '127.0.0.1'].map((host) => `http://${host}:${expoPort}/sso.html`),
  ];

  const { result } = concurrently(
    [
      {
        command: apiCommand,
        env: {
          HOST: process.env.HOST ?? '0.0.0.0',
          PORT: apiPort,
          PUBLIC_URL: apiUrl,
          SSO_REDIRECT_URIS: redirectUris.join(),
        },
      },
      {
        command: `expo start --port ${expoPort}`,
        env: {
          API_URL: apiUrl,
          EXPO_PUBLIC_FOLDER: 'dev/preview/public',
          REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
        },
      },
    ],
    { raw: true, killOthersOn: ['success', 'failure'] },
  );
  result.catch(() => process.exit(1));

  await waitUntilHealthy(apiPort);
  const query = apiPort === DEFAULT_API_PORT ? '' : `?apiPort=${apiPort}`;
  printInstructions(`http://localhost:${expoPort}/preview.html${query}`);
}

void main(
  process.argv.includes('--fake')
    ? 'tsx dev/fake-api/main.ts'
    : 'npm run --silent dev --prefix server',
);
