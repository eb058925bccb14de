// Usage: node dev/commands/test.js SUITE[,SUITE] [arguments for the test runner]
import { ensureBackend } from '../launcher/backend.js';
import { exportWeb, serveExportedWeb } from '../launcher/exportedWeb.js';
import { runCommand } from '../launcher/lifecycle.js';
import { getBinaryPath } from '../launcher/paths.js';
import { runProcess } from '../launcher/processes.js';

const RUNNER_BY_SUITE = {
  // --selectProjects takes a list, so a path after it would be read as a project name.
  emulator: (args) => runProcess(getBinaryPath('jest'), [...args, '--selectProjects', 'emulator']),
  e2e: async (args) => {
    await exportWeb();
    await serveExportedWeb();
    await runProcess(getBinaryPath('playwright'), ['test', ...args]);
  },
};

runCommand(async () => {
  const [suiteNames, ...runnerArgs] = process.argv.slice(2);
  await ensureBackend();
  for (const suiteName of suiteNames.split(',')) await RUNNER_BY_SUITE[suiteName](runnerArgs);
});
