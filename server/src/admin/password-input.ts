import { createInterface } from 'node:readline';

/** Reads the first line of standard input. A terminal gets a prompt and does not echo the line. */
export async function readPassword(): Promise<string> {
  const { stdin, stderr } = process;
  const lines = createInterface({ input: stdin, terminal: stdin.isTTY });
  if (stdin.isTTY) stderr.write('Type the new password, then press Enter.\n');
  try {
    for await (const line of lines) return line;
    return '';
  } finally {
    lines.close();
  }
}
