/** Bundles the production entry for every platform, and fails if a module comes from dev/. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist-check';
const PLATFORMS = ['android', 'ios', 'web'];
const STAND_IN_PATH_PATTERN = /^\/?(dev|test|e2e|benchmarks)\/|^\/?src\/.*(\.test\.|\/testing\/)/;
const STAND_IN_TEXTS = ['kroplikDev', '/dev/mailbox', '/dev/entitlement', 'pro@example.com'];

/** Returns the module paths and the code of all of a platform's bundles. */
function readBundles(platform: string): { modulePaths: string[]; code: string } {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const readFiles = (extension: string): string[] =>
    readdirSync(directory)
      .filter((name) => name.endsWith(extension))
      .map((name) => readFileSync(path.join(directory, name), 'utf8'));
  return {
    modulePaths: readFiles('.map').flatMap(
      (text) => (JSON.parse(text) as { sources: string[] }).sources,
    ),
    code: readFiles('.js').join('\n'),
  };
}

execSync(
  `npx expo export --clear --platform all --no-bytecode --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  { env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://kroplik.example/api' }, stdio: 'inherit' },
);

for (const platform of PLATFORMS) {
  const { modulePaths, code } = readBundles(platform);
  if (!modulePaths.some((modulePath) => /^\/?src\/App\.tsx$/.test(modulePath))) {
    throw new Error(
      `The ${platform} source maps do not list src/App.tsx; their format has changed`,
    );
  }
  const leaks = [
    ...modulePaths.filter((modulePath) => STAND_IN_PATH_PATTERN.test(modulePath)),
    ...STAND_IN_TEXTS.filter((text) => code.includes(text)),
  ];
  if (leaks.length > 0) throw new Error(`The ${platform} bundle contains: ${leaks.join(', ')}`);
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/`);
}
rmSync(OUTPUT_DIRECTORY, { recursive: true });
