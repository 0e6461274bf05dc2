import { test as base, type BrowserContext, type Page } from '@playwright/test';

export { expect } from '@playwright/test';
export * from './accounts';
export * from './app';

export const test = base.extend<{ createDevice: () => Promise<Page> }>({
  /** Opens another browser with storage of its own. */
  createDevice: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    await provideFixture(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
