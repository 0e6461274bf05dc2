/**
 * Writes a Brotli copy of each bundle of a web export, for deploy/nginx.conf.template to serve.
 * Usage: tsx scripts/compressWebBuild.ts DIRECTORY
 */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';

const bundleDirectory = path.join(process.argv[2] ?? 'dist', '_expo/static/js/web');

for (const fileName of readdirSync(bundleDirectory).filter((name) => name.endsWith('.js'))) {
  const bundlePath = path.join(bundleDirectory, fileName);
  const compressed = brotliCompressSync(readFileSync(bundlePath));
  writeFileSync(`${bundlePath}.br`, compressed);
  console.log(`${fileName}.br: ${Math.round(compressed.length / 1024)} KiB`);
}
