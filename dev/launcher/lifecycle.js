import { constants } from 'node:os';

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const SIGNAL_EXIT_CODE_BASE = 128;

const cleanups = [];
let shutdown;

/** A failure whose message is enough for the developer, so no stack trace is printed. */
export class CommandError extends Error {}

/** Cleanups run in reverse order of registration when the command ends, however it ends. */
export const addCleanup = (cleanup) => cleanups.push(cleanup);

const cleanUpAndExit = async (exitCode) => {
  while (cleanups.length > 0) {
    try {
      await cleanups.pop()();
    } catch (error) {
      console.error(error);
    }
  }
  process.exit(exitCode);
};

const shutDown = (exitCode) => {
  shutdown ??= cleanUpAndExit(exitCode);
};

export const failCommand = (error) => {
  // A shutdown stops the child processes, and their exits are not failures.
  if (shutdown) return;
  console.error(error instanceof CommandError ? error.message : error);
  shutDown(1);
};

/** Runs the async function `main`, then the cleanups, and exits. */
export const runCommand = (main) => {
  for (const signal of TERMINATION_SIGNALS) {
    process.on(signal, () => shutDown(SIGNAL_EXIT_CODE_BASE + constants.signals[signal]));
  }
  process.on('uncaughtException', failCommand);
  main().then(() => shutDown(0), failCommand);
};

/** Never resolves: a signal or a failure ends the command. */
export const waitForShutdown = () => new Promise(() => {});
