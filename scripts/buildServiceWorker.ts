/** Adds a service worker to a web export. Usage: tsx scripts/buildServiceWorker.ts DIRECTORY */
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { generateSW } from 'workbox-build';

const SCRIPT_NAME = 'service-worker.js';
/** Read by src/features/sync/useReleaseUpdates.web.ts. A development server has no such tag. */
const META_TAG = `<meta name="service-worker" content="/${SCRIPT_NAME}">`;

async function buildServiceWorker(exportDirectory: string): Promise<void> {
  const pagePath = path.join(exportDirectory, 'index.html');
  if (!existsSync(pagePath)) throw new Error(`${pagePath} not found: run the web export first`);
  const page = readFileSync(pagePath, 'utf8');
  if (!page.includes(META_TAG))
    writeFileSync(pagePath, page.replace('</head>', `${META_TAG}</head>`));

  // Only the export's own files are cached. No route handles any other request, the API included.
  const { count, size, warnings } = await generateSW({
    swDest: path.join(exportDirectory, SCRIPT_NAME),
    globDirectory: exportDirectory,
    globPatterns: ['**/*'],
    // Replaces the default, which skips the fonts and icons under assets/node_modules.
    // pdf.js is left out because the labels that it draws need a connection.
    globIgnores: ['metadata.json', '**/*.{map,gz,br}', '**/pdfJsSources-*.js'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`${SCRIPT_NAME} precaches ${count} files, ${Math.round(size / 1024)} KiB`);
}

buildServiceWorker(process.argv[2] ?? 'dist').catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
