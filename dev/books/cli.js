// Runs the app's domain code on a file, to reproduce a landlord's figures without an emulator.
import { parseArguments } from './arguments.js';
import { runReportCommand } from './reportCommand.js';
import { runReturnCommand } from './returnCommand.js';

const RUNNER_BY_COMMAND = {
  report: runReportCommand,
  return: runReturnCommand,
  // Loaded on demand, because the other commands do not need the spreadsheet libraries.
  import: async (filePath) => {
    const { runImportCommand } = await import('./importCommand.js');
    return runImportCommand(filePath);
  },
};

try {
  const { command, filePath, options } = parseArguments(process.argv.slice(2));
  const { output, warnings = [] } = await RUNNER_BY_COMMAND[command](filePath, options);
  warnings.forEach((warning) => console.error(warning));
  console.log(output.trimEnd());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
