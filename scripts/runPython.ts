/** Runs the server's Python interpreter with this script's arguments. */
import { spawnServerPython } from './serverPython';

const child = spawnServerPython(process.argv.slice(2));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
