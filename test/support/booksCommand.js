import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs `npm run -s books` and returns `{ status, stdout, stderr }`. */
export const runBooksCommand = (args) => {
  const { status, stdout, stderr } = spawnSync('npm', ['run', '-s', 'books', '--', ...args], {
    encoding: 'utf8',
  });
  return { status, stdout, stderr };
};

/** Runs `command` on a temporary file that holds `content`: books, or the file's exact text. */
export const runBooksCommandOnFile = (command, content, args) => {
  const directory = mkdtempSync(join(tmpdir(), 'leiebok-books-'));
  try {
    const filePath = join(directory, 'books.json');
    writeFileSync(filePath, typeof content === 'string' ? content : JSON.stringify(content));
    return runBooksCommand([command, filePath, ...args]);
  } finally {
    rmSync(directory, { recursive: true });
  }
};

export const expectRefusal = (result, message) =>
  expect(result).toEqual({ status: 1, stdout: '', stderr: expect.stringContaining(message) });
