/** Writes the app's icons from the logo's outline, and the web subsets of its fonts. */
import { Resvg } from '@resvg/resvg-js';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

import { LOGO_DROP_PATH, LOGO_LEAF_PATH } from '../src/core/theme/logo';
import { COLORS } from '../src/core/theme/tokens';

interface IconDefinition {
  size: number;
  /** The logo's share of the image's width. */
  scale: number;
  color: string;
  background?: string;
  cornerRadius?: number;
}

const { light, dark } = COLORS;
const ICONS: Record<string, IconDefinition> = {
  icon: { size: 1024, scale: 0.72, color: light.background, background: light.primary },
  'adaptive-icon': { size: 1024, scale: 0.52, color: light.primary },
  'adaptive-icon-monochrome': { size: 1024, scale: 0.52, color: light.onPrimary },
  'splash-icon': { size: 512, scale: 0.7, color: light.primary },
  'splash-icon-dark': { size: 512, scale: 0.7, color: dark.primary },
  favicon: {
    size: 96,
    scale: 0.84,
    color: light.background,
    background: light.primary,
    cornerRadius: 5,
  },
};

const FONT_FILES = [
  ['inter', '400Regular', 'Inter_400Regular'],
  ['inter', '500Medium', 'Inter_500Medium'],
  ['inter', '600SemiBold', 'Inter_600SemiBold'],
  ['source-serif-4', '600SemiBold', 'SourceSerif4_600SemiBold'],
];
// Basic Latin, Latin-1, Latin Extended-A, and punctuation.
const CODE_POINT_RANGES = [
  [0x20, 0x17f],
  [0x2010, 0x2026],
  [0x2212, 0x2212],
] as const;
// What browsers apply by default, and tabular figures. The alternate glyphs would double the size.
const FONT_FEATURES = ['calt', 'ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk', 'tnum'];

function renderIcon({ size, scale, color, background, cornerRadius = 0 }: IconDefinition): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" width="${size}" height="${size}">
    <rect width="24" height="24" rx="${cornerRadius}" fill="${background ?? 'none'}"/>
    <g transform="translate(12 12) scale(${scale}) translate(-12 -12)" fill="none" stroke="${color}"
      stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round">
      <path d="${LOGO_DROP_PATH}"/><path d="${LOGO_LEAF_PATH}" fill="${color}" stroke-width="1"/>
    </g></svg>`;
  return new Resvg(svg).render().asPng();
}

async function generateAssets(): Promise<void> {
  for (const [name, definition] of Object.entries(ICONS)) {
    await writeFile(`assets/images/${name}.png`, renderIcon(definition));
  }
  const characters = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_item, index) => String.fromCodePoint(first + index)),
  ).join('');
  for (const [family, weight, name] of FONT_FILES) {
    const packageDirectory = `node_modules/@expo-google-fonts/${family}`;
    const font = await readFile(`${packageDirectory}/${weight}/${name}.ttf`);
    const subset = await subsetFont(font, characters, {
      targetFormat: 'woff2',
      keepFeatures: FONT_FEATURES,
    });
    await writeFile(`assets/fonts/${name}.woff2`, subset);
    await copyFile(`${packageDirectory}/LICENSE_FONT`, `assets/fonts/LICENSE-${family}.txt`);
  }
}

void generateAssets();
