import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { waitUntil } from '../wait.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url));
const START_TIMEOUT_MS = 90_000;

/** Compiles the server into a new directory beside dist/. The caller deletes it. */
export async function buildServer(): Promise<string> {
  const outputDirectory = await mkdtemp(join(SERVER_DIRECTORY, '.test-build-'));
  const buildArguments = ['run', 'build', '--', '--noCheck', '--outDir', outputDirectory];
  await promisify(execFile)('npm', buildArguments, { cwd: SERVER_DIRECTORY });
  return outputDirectory;
}

/** Runs the built server with `environment` as its only configuration. */
export function spawnServer(outputDirectory: string, environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, [join(outputDirectory, 'main.js')], { env: environment });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }
  const exit = once(child, 'close').then(() => ({ exitCode: child.exitCode, output }));
  const findStartLine = () => /^.*"Server started".*$/m.exec(output)?.[0];

  return {
    pid: child.pid,
    exit,
    /** Returns the API's port. A worker has none. */
    async waitUntilStarted(): Promise<number | undefined> {
      await waitUntil(() => Boolean(findStartLine()) || child.exitCode !== null, START_TIMEOUT_MS);
      const startLine = findStartLine();
      if (!startLine) throw new Error(`The server exited during start-up:\n${output}`);
      return (JSON.parse(startLine) as { port?: number }).port;
    },
    sendSignal(signal: NodeJS.Signals) {
      child.kill(signal);
      return exit;
    },
  };
}
