import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import sirv from 'sirv';

/** The headless shell goes first, since it starts a page in half the time. */
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US', timezoneId: 'America/New_York' };

export function chromiumPath(): string {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const found =
    process.env.CHROMIUM ?? NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  if (!found) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM to its program file.');
  return found;
}

/** Builds the app for production, serves it on this machine alone, and opens Chromium for as long as `work` takes. */
export async function withBuiltApp<Result>(
  work: (browser: Browser, baseURL: string) => Promise<Result>,
): Promise<Result> {
  execSync('npm run build:web', { stdio: ['ignore', 'ignore', 'inherit'] });
  const server = createServer(sirv('dev/dist', { maxAge: 3600 })).listen(0, '127.0.0.1');
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    return await work(browser, `http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  } finally {
    await browser.close();
    server.close();
  }
}
