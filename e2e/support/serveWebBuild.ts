/** Exports the dev entry for the web and serves it. E2E_SKIP_BUILD=1 reuses the last export. */
import { execSync } from 'node:child_process';
import { createServer } from 'node:http';
import sirv from 'sirv';

import { WEB_BUILD_DIRECTORY, WEB_PORT } from './environment';

if (!process.env.E2E_SKIP_BUILD) {
  execSync('npm run --silent build:web:dev', {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

createServer(sirv(WEB_BUILD_DIRECTORY, { single: true, dev: true })).listen(
  Number(WEB_PORT),
  'localhost',
);
