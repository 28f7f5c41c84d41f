import axe from 'axe-core';
import { wordsFor } from '../../src/words/words';
import { expect, test } from './support/test';
import { LEGS, tourOf } from './support/tour';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** The themes differ in nothing but colour. */
const THEMES = [
  { colorScheme: 'dark', ground: 'rgb(16, 18, 22)', rules: ['color-contrast'] },
  { colorScheme: 'light', ground: 'rgb(241, 243, 246)', rules: WCAG_AA },
];

async function violationsOn(page, rules) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run({ runOnly, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, rules);
}

/** Doubles the size of all text, as a phone's largest setting does, and lists whatever is then cut off. */
async function cutOffInLargeText() {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  const sized = rules.filter(
    ({ selectorText, cssText }) => selectorText?.startsWith('.r-') && /font-size|line-height/.test(cssText),
  );
  const doubled = document.head.appendChild(document.createElement('style'));
  doubled.textContent = sized
    .map(({ cssText }) => cssText.replace(/([\d.]+)px/, (_, size) => `${size * 2}px !important`))
    .join('');
  await new Promise((resolve) => requestAnimationFrame(resolve));

  const shown = [...document.querySelectorAll('[dir=auto], button, input')].filter(
    (each) => each.checkVisibility() && !each.closest('[inert]'),
  );
  const cutOff = shown.filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    for (let outer = element.parentElement; outer; outer = outer.parentElement) {
      const edge = outer.getBoundingClientRect();
      if (edge.width > 0 && (left < edge.left - 1 || right > edge.right + 1)) return true;
    }
    // An amount that breaks across two lines is as good as cut off.
    const text = element.firstChild;
    return [...(text?.nodeValue?.matchAll(/\d[\d,]*\.\d+/g) ?? [])].some(({ 0: amount, index }) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + amount.length);
      return range.getClientRects().length > 1;
    });
  });
  const isDoubled = shown.some((element) => getComputedStyle(element).fontSize === '32px');
  doubled.remove();
  return isDoubled ? cutOff.map((element) => element.textContent || element.ariaLabel) : ['the text did not grow'];
}

for (const language of ['en', 'es']) {
  test.describe(`in "${language}", light and dark, at 320 px`, { tag: '@access' }, () => {
    test.use({ locale: `${language}-US`, viewport: { width: 320, height: 640 } });
    const { t } = wordsFor(language, { country: 'US', uses24HourClock: false });

    for (const leg of LEGS) {
      test(leg, async ({ app, page }) => {
        const tour = tourOf(app, t, async (name) => {
          for (const { colorScheme, ground, rules } of THEMES) {
            await page.emulateMedia({ colorScheme });
            await expect(page.locator('main').last()).toHaveCSS('background-color', ground);
            expect.soft(await violationsOn(page, rules), `${name}, ${colorScheme}`).toEqual([]);
          }
          expect.soft(await page.evaluate(cutOffInLargeText), `${name}, in large text`).toEqual([]);
        });
        await tour[leg]();
      });
    }
  });
}

test(
  'the main flow works by keyboard alone, and dialogs give the focus back',
  { tag: '@access' },
  async ({ app, page }) => {
    async function reach(target) {
      await expect(target).toBeVisible();
      for (
        let presses = 0;
        presses < 60 && !(await target.evaluate((each) => each === document.activeElement));
        presses++
      ) {
        await page.keyboard.press('Tab');
      }
      await expect(target).toBeFocused();
    }
    const press = (target, key = 'Enter') => reach(target).then(() => page.keyboard.press(key));
    const type = (name, text) => reach(app.field(name)).then(() => page.keyboard.type(text));

    await app.open();
    await press(app.button('Add role'));
    await type('Role name', 'Barista');
    await type('Hourly rate', '20');
    await press(app.button('Save'));
    await press(app.button('Add shift'));
    await type('Start time', '9');
    await type('End time', '1730');
    await press(app.button('30 min'), 'Space');
    await press(app.button('Save'));
    await expect(app.button('Add shift')).toBeFocused();
    await press(page.getByRole('tab', { name: 'Period' }), 'Space');

    await press(app.row('Gross total'));
    await expect(app.button('Close', app.dialog)).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(app.row('Gross total')).toBeFocused();

    await press(app.button('Compare paystub'));
    await type('Gross pay', '150');
    await expect(app.group('Verdict')).toContainText('The stub is $10.00 less than the estimate.');
  },
);
