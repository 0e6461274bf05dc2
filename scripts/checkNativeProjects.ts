/** Checks what can be checked of the native projects without the platform SDKs. Needs ktlint. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkCrashlyticsBuild, checkDefaultBuild } from './native/checkPrebuildOutput';
import { checkSwiftSyntax } from './native/checkSwiftSyntax';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'kroplik-native-'));

try {
  checkDefaultBuild(join(temporaryDirectory, 'default'));
  console.log('Prebuild: the widget, billing and permissions are wired; Firebase is not linked');

  checkCrashlyticsBuild(join(temporaryDirectory, 'crashlytics'));
  console.log('Prebuild with a Firebase configuration: Crashlytics is wired');

  execFileSync('ktlint', ['--relative', 'modules/**/*.kt'], { stdio: 'inherit' });
  console.log('Kotlin: ktlint passed');

  const swiftFileCount = checkSwiftSyntax(join(temporaryDirectory, 'parser'));
  console.log(`Swift: ${swiftFileCount} files parse`);
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
