import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

const SERVER_DIRECTORY = new URL('..', import.meta.url);

/** Runs `npm run admin` in a child process, as an operator does. */
export async function runAdminCommand(databaseUrl: string, args: string[], input = '') {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/admin/main.ts', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  child.stdin.end(input);
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode: child.exitCode, stdout: stdout.trimEnd(), stderr: stderr.trimEnd() };
}
