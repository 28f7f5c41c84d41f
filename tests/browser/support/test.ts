import { test as base, expect, type Page } from '@playwright/test';
import { App } from './app';

function watched(page: Page, origin: string, faults: string[]) {
  page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
  page.on('pageerror', (error) => faults.push(error.stack));
  page.context().on('request', (request) => new URL(request.url()).origin !== origin && faults.push(request.url()));
  return new App(page);
}

export const test = base.extend<{ faults: string[]; app: App; secondPhone: () => Promise<App> }>({
  /** A console error, an uncaught exception or a request to another host fails whichever test it happens in. */
  faults: async ({ page }, run) => {
    const faults = [];
    await run(faults);
    expect(faults, page.url()).toEqual([]);
  },
  app: ({ page, baseURL, faults }, run) => run(watched(page, baseURL, faults)),
  secondPhone: async ({ browser, baseURL, faults }, run) => {
    const context = await browser.newContext();
    await run(async () => watched(await context.newPage(), baseURL, faults));
    await context.close();
  },
});

export { expect };
