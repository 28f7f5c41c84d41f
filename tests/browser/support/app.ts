import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';

/** Friday evening, at the end of the week of Monday 4 January. */
const NOW = '2027-01-08T18:00:00-05:00';

export const WEEK = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07', '2027-01-08'];

const startingWith = (text: string) => new RegExp(`^${text.replace(/[$()*+.?]/g, '\\$&')}`);

/** The app as a user works it: by the roles and labels of what is on the screen. */
export class App {
  taps = 0;

  constructor(readonly page: Page) {}

  async open(query = '', now = NOW) {
    await this.setClock(now);
    await this.page.goto(`/${query}`);
  }

  setClock = (now: string) => this.page.clock.setSystemTime(new Date(now));

  /** Breaks the parts that are named, and mends the rest. */
  fail = (parts: string) => this.page.evaluate((names) => history.replaceState(null, '', `?fail=${names}`), parts);

  button = (name: string | RegExp, within: Page | Locator = this.page) =>
    within.getByRole('button', { name, exact: true });
  field = (name: string, within: Page | Locator = this.page) => within.getByRole('textbox', { name, exact: true });
  group = (name: string | RegExp) => this.page.getByRole('group', { name, exact: true });
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true });
  /** A row or a figure, by how its name starts. */
  row = (start: string) => this.button(startingWith(start));

  get dialog() {
    return this.page.getByRole('dialog');
  }

  async tap(target: string | RegExp | Locator) {
    this.taps++;
    await (typeof target === 'string' || target instanceof RegExp ? this.button(target) : target).click();
  }

  tab = (name: string) => this.tap(this.page.getByRole('tab', { name }));
  choose = (name: string) => this.tap(this.page.getByRole('radio', { name: startingWith(name) }));
  toggle = (name: string) => this.tap(this.page.getByRole('switch', { name }));
  tick = (name: string) => this.tap(this.page.getByRole('checkbox', { name }));
  answer = (name: string | RegExp) => this.tap(this.button(name, this.dialog));

  async fill(values: Record<string, string>, within?: Locator) {
    for (const [name, value] of Object.entries(values)) await this.field(name, within).fill(value);
  }

  /** Opens a tab, then each row in turn. */
  async go(tab: string, ...rows: string[]) {
    await this.tab(tab);
    for (const row of rows) await this.tap(this.row(row));
  }

  /** Saves a form, answers what it asks, and waits for it to close. */
  async save(...answers: string[]) {
    const button = await this.button('Save').last().elementHandle();
    await this.tap(this.button('Save').last());
    for (const answer of answers) await this.answer(answer);
    await button.waitForElementState('hidden');
  }

  async addRole(name = 'Barista', rate = '20.00') {
    await this.tap(this.row('Add role'));
    await this.fill({ 'Role name': name, 'Hourly rate': rate });
    await this.save();
  }

  /** A fresh app with one role. */
  async start(rate = '20.00', now = NOW) {
    await this.open('', now);
    await this.tap('Got it');
    await expect(this.button('Got it')).toBeHidden();
    await this.addRole('Barista', rate);
  }

  async typeShift(date: string, start: string, end: string) {
    await this.tap('Add shift');
    await this.fill({ 'Start date': date, 'Start time': start, 'End time': end });
  }

  async addShifts(dates: string[], start: string, end: string) {
    for (const date of dates) {
      await this.typeShift(date, start, end);
      await this.save();
    }
  }

  /** Five 9-hour shifts at 20.00, which come to 950.00. */
  async startWithFullWeek() {
    await this.start();
    await this.pasteShifts(WEEK.map((date) => `${date},08:00,17:00,0`));
  }

  async pasteShifts(rows: string[], header = 'Date,Start,End,Break') {
    await this.go('Tools', 'Import hours');
    await this.fill({ 'Or paste rows': [header, ...rows].join('\n') });
    await this.tap('Read these rows');
    await this.tap(new RegExp(`^Import ${rows.length} shift`));
    await this.tab('Shifts');
  }

  async addDifferential(choices: string[], values: Record<string, string>) {
    await this.go('Settings', 'Roles & Differentials', 'Add differential');
    for (const choice of choices) await this.choose(choice);
    await this.fill(values);
    await this.save();
    await this.tap('Back');
    await this.tab('Shifts');
  }

  async chooseRules(name: string) {
    await this.go('Settings', 'Where do you work?');
    await this.choose(name);
    await this.save();
    await this.tab('Shifts');
  }

  async addStubLine(kind: string, values: Record<string, string>) {
    await this.tap(this.button(kind, this.group('Add a line')));
    await this.fill(values, this.group(kind));
  }

  async expectFigures(figures: Record<string, string>) {
    for (const [label, value] of Object.entries(figures))
      await expect(this.row(label)).toHaveAccessibleName(`${label} ${value}`);
  }

  /** What the share sheet was given, which in a browser is a download. */
  async shared(button: string) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
  }

  async pickFile(button: string, name: string, content: string | Buffer) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }
}
