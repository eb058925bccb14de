import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { addCleanup, CommandError } from './lifecycle.js';
import { ROOT_DIRECTORY } from './paths.js';

/**
 * Resolves when the process exits with code 0, and interrupts it if the command ends first.
 * `options` are those of `spawn`; `env` extends this process's environment.
 */
export const runProcess = async (executable, args, { env, ...options } = {}) => {
  const child = spawn(executable, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const exit = once(child, 'exit');
  addCleanup(async () => {
    if (child.kill('SIGINT')) await exit;
  });

  const [exitCode, signal] = await exit;
  if (exitCode !== 0) {
    const reason = signal ?? `code ${exitCode}`;
    throw new CommandError(`${path.basename(executable)} exited with ${reason}.`);
  }
};
