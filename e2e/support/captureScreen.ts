import AxeBuilder from '@axe-core/playwright';
import type { BrowserContext, Page } from '@playwright/test';

import { en } from '../../src/core/i18n/locales/en';
import { pl } from '../../src/core/i18n/locales/pl';
import { expect, test } from './fixtures';

interface CaptureContext {
  page: Page;
  context: BrowserContext;
  createDevice: () => Promise<Page>;
  /** The translations of the variant's language, for selecting controls by name. */
  texts: typeof pl;
}

interface CaptureOptions {
  /** Also captures the screen in dark, in English, at 320 dp and at 1280 px. */
  isMain?: boolean;
  /** A taller viewport shows a long screen whole. */
  height?: number;
}

const VARIANTS = {
  pl: { width: 390, height: 844 },
  dark: { width: 390, height: 844, colorScheme: 'dark' },
  en: { width: 390, height: 844, locale: 'en-GB' },
  narrow: { width: 320, height: 640 },
  wide: { width: 1280, height: 800 },
} as const;

const SETTLE_MS = 400;

/** Saves screenshots/<name>.<variant>.png, and fails on a console error or an axe violation. */
export function captureScreen(
  name: string,
  prepare: (context: CaptureContext) => Promise<unknown>,
  options: CaptureOptions = {},
) {
  const variants = Object.entries(VARIANTS).filter(
    ([variant]) => options.isMain || variant === 'pl',
  );
  for (const [variant, { width, height, ...browserOptions }] of variants) {
    test.describe(() => {
      const viewportHeight = variant === 'pl' ? (options.height ?? height) : height;
      test.use({ viewport: { width, height: viewportHeight }, ...browserOptions });

      test(`${name} [${variant}]`, async ({ page, context, createDevice }) => {
        const errors: string[] = [];
        page.on('pageerror', (error) => errors.push(error.message));
        page.on('console', (message) => {
          // The browser logs every failed request, which offline and error states cause on purpose.
          const isRequestFailure = /Failed to load resource|WebSocket connection/.test(
            message.text(),
          );
          if (message.type() === 'error' && !isRequestFailure) errors.push(message.text());
        });

        const texts = (variant === 'en' ? en : pl) as typeof pl;
        await prepare({ page, context, createDevice, texts });
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: `screenshots/${name}.${variant}.png` });

        const { violations } = await new AxeBuilder({ page })
          // react-native-web removes the role, but not aria-modal, of a modal that another covers.
          .exclude('[aria-modal]:not([role])')
          .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
          .analyze();
        const violationTexts = violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
        );
        expect([...errors, ...violationTexts]).toEqual([]);
      });
    });
  }
}
