import { defineConfig } from '@playwright/test';
import { chromiumPath, PHONE } from './scripts/browser';

const PORT = 8137;

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 20_000,
    // A test is over before V8's optimising compilers could pay for themselves.
    launchOptions: {
      executablePath: chromiumPath(),
      args: ['--disable-gpu', '--js-flags=--no-turbofan --no-maglev --liftoff-only'],
    },
  },
  webServer: { command: `sirv dev/dist --host 127.0.0.1 --port ${PORT} --quiet`, port: PORT },
});
