import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'react-native.config.js',
  'targets',
];

/** Prebuild only copies these files, so empty documents are enough. */
const FIREBASE_FILES = [
  { variable: 'GOOGLE_SERVICES_JSON', name: 'google-services.json', content: '{}' },
  {
    variable: 'GOOGLE_SERVICES_PLIST',
    name: 'GoogleService-Info.plist',
    content: '<plist version="1.0"><dict/></plist>',
  },
];

export type PrebuiltProject = {
  readFile(path: string): string;
  /** Returns the JSON text that an expo-modules-autolinking command prints. */
  runAutolinking(command: 'resolve' | 'react-native-config', platform: 'android' | 'ios'): string;
};

/** Generates both native projects in `directory`, leaving the repository unchanged. */
export function prebuildProject(
  directory: string,
  { hasFirebase }: { hasFirebase: boolean },
): PrebuiltProject {
  for (const path of PREBUILD_INPUTS) cpSync(path, join(directory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(directory, 'node_modules'), 'junction');

  const env: NodeJS.ProcessEnv = { ...process.env, APPLE_TEAM_ID: 'AAAAAAAAAA' };
  for (const { variable, name, content } of FIREBASE_FILES) {
    env[variable] = hasFirebase ? `./${name}` : undefined;
    if (hasFirebase) writeFileSync(join(directory, name), content);
  }

  function runTool(toolArguments: string[]): string {
    return execFileSync('npx', toolArguments, { cwd: directory, env, encoding: 'utf8' });
  }

  runTool(['expo', 'prebuild', '--no-install']);
  return {
    readFile: (path) => readFileSync(join(directory, path), 'utf8'),
    runAutolinking: (command, platform) =>
      runTool(['expo-modules-autolinking', command, '--platform', platform, '--json']),
  };
}
