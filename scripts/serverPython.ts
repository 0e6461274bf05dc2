import { existsSync } from 'node:fs';
import path from 'node:path';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install --no-deps --retries 1 -r server/requirements.lock';

/** Returns the interpreter of `server/.venv`, or exits with the command that creates it. */
export function findServerPython(): string {
  const relativePath = process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python';
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv', relativePath);
  if (!existsSync(pythonPath)) {
    console.error(`The virtual environment server/.venv is missing. Run: ${INSTALL_COMMAND}`);
    process.exit(1);
  }
  return pythonPath;
}
