/** Fails when src/api/generated differs from what server/openapi.json generates. */
import { execSync, spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';

const COMMITTED_DIRECTORY = 'src/api/generated';
// Inside the repository, so that the generator finds the same tsconfig.json.
const FRESH_DIRECTORY = 'dist-api';

execSync('npx openapi-ts --silent', {
  env: { ...process.env, API_OUTPUT_DIRECTORY: FRESH_DIRECTORY },
  stdio: 'inherit',
});
const { status } = spawnSync(
  'git',
  ['--no-pager', 'diff', '--no-index', '--stat', COMMITTED_DIRECTORY, FRESH_DIRECTORY],
  { stdio: 'inherit' },
);
rmSync(FRESH_DIRECTORY, { recursive: true });

if (status !== 0) {
  console.error(`${COMMITTED_DIRECTORY} is stale. Run: npm run generate:api`);
  process.exit(1);
}
