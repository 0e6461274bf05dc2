import { existsSync } from 'node:fs';
import path from 'node:path';

export const API_PORT = process.env.E2E_API_PORT ?? '8010';
export const WEB_PORT = process.env.E2E_WEB_PORT ?? '8091';
export const API_URL = `http://localhost:${API_PORT}`;
export const WEB_URL = `http://localhost:${WEB_PORT}`;
export const WEB_BUILD_DIRECTORY = path.resolve(__dirname, '../../dev/dist-dev');
export const DATABASE_URL =
  process.env.E2E_DATABASE_URL ?? 'postgresql://kroplik:kroplik@localhost:5432/kroplik_e2e';

/** Returns CHROMIUM_PATH or a browser on PATH; undefined selects Playwright's own download. */
export function findChromium(): string | undefined {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}
