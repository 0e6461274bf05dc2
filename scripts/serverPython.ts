import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
const DEV_DATABASE_URL = 'postgresql://kroplik:kroplik@localhost:5432/kroplik_dev';
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install --no-deps --retries 1 -r server/requirements.lock';

/** Returns the interpreter of `server/.venv`, or exits with the command that creates it. */
function findServerPython(): string {
  const relativePath = process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python';
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv', relativePath);
  if (!existsSync(pythonPath)) {
    console.error(`The virtual environment server/.venv is missing. Run: ${INSTALL_COMMAND}`);
    process.exit(1);
  }
  return pythonPath;
}

interface SpawnOptions {
  /** Override the environment. */
  variables?: Record<string, string>;
  /** Discards the standard output. */
  isQuiet?: boolean;
}

/** Starts the server's interpreter with `server/` as its working directory. */
export function spawnServerPython(
  pythonArguments: string[],
  { variables, isQuiet }: SpawnOptions = {},
): ChildProcess {
  const environment = { ...process.env, ...variables };
  environment.DATABASE_URL ||= DEV_DATABASE_URL;
  if (environment.REGISTER_SOURCE_DIRECTORY) {
    environment.REGISTER_SOURCE_DIRECTORY = path.resolve(environment.REGISTER_SOURCE_DIRECTORY);
  }
  return spawn(findServerPython(), pythonArguments, {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', isQuiet ? 'ignore' : 'inherit', 'inherit'],
  });
}
