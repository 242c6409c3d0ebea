import { createInterface } from 'node:readline';

/** The first line of standard input. At a terminal it asks, and shows nothing of what is typed. */
export async function readPassword() {
  const { stdin, stderr } = process;
  if (stdin.isTTY) stderr.write('Password (not shown):\n');
  const lines = createInterface({ input: stdin, terminal: stdin.isTTY });
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return value;
}
