/** Runs the server's Python interpreter in `server/` with this script's arguments. */
import { spawn } from 'node:child_process';
import path from 'node:path';

import { findServerPython, SERVER_DIRECTORY } from './serverPython';

// The child has another working directory, so a relative REGISTER_SOURCE_DIRECTORY is resolved here.
const sourceDirectory = process.env.REGISTER_SOURCE_DIRECTORY;
if (sourceDirectory) process.env.REGISTER_SOURCE_DIRECTORY = path.resolve(sourceDirectory);

const child = spawn(findServerPython(), process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
