import { App } from '../tests/browser/support/app';
import { PHONE, withBuiltApp } from './browser';

// The README's pictures, taken from the sample data.
void withBuiltApp(async (browser, baseURL) => {
  const page = await browser.newPage({ ...PHONE, baseURL, deviceScaleFactor: 1.5 });
  const app = new App(page);

  async function take(name: string, once: string) {
    await app.text(once).first().waitFor();
    await page.waitForTimeout(500);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await app.open('?sample');
  await take('shifts', 'Wed, Jan 6');
  await app.go('Period', 'Previous period');
  await take('period', 'Worth asking');
  await app.tap('Compare paystub');
  await take('compare', 'Estimate and stub');
  await app.tap('Cancel');
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.tap(app.row('Overtime pay'));
  await take('working', 'Regular rate');
});
