import fs from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Chromium otherwise contacts Google's servers in the background.
const OFFLINE_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--no-first-run',
  '--disable-quic',
];

const findExecutable = () =>
  process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => fs.existsSync(candidatePath));

/** Returns Playwright's launch options for the installed Chromium. */
export const getChromiumLaunchOptions = () => {
  const executablePath = process.env.LEIEBOK_CHROMIUM ?? findExecutable();
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set LEIEBOK_CHROMIUM to its path.');
  }
  return { executablePath, args: OFFLINE_ARGS };
};
