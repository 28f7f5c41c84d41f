import { reader, role, setupUnder, shiftOn, spanOn, stamper, words, ZONE } from '../../tests/support/small-log';
import { changeTerms } from '../model/dated';
import { shiftReader } from './shift-form';
import { blankShiftText, breakOf, shiftText, TIMED_BREAK } from './shift-text';

const context = { setup: setupUnder(), saved: undefined, id: 'new', zone: ZONE, now: stamper.now };
const read = (text, more = {}) =>
  shiftReader(reader)(
    { ...blankShiftText('2027-01-04', role.id, words), start: '9', end: '17', ...text },
    { ...context, ...more },
  );
const timed = (start, end) => ({ ...TIMED_BREAK, start, end });

test('an end or a break before the start is on the next day', () => {
  expect(read({ start: '10p', end: '6', breaks: [timed('2345', '0:15'), timed('3', '330')] }).value).toMatchObject({
    ...spanOn('2027-01-04', '22:00-06:00'),
    breaks: [spanOn('2027-01-04', '23:45-00:15'), spanOn('2027-01-05', '03:00-03:30')],
  });
});

test.each([
  [{ end: '9:00' }, 'end', /must be after the start/],
  [{ endDate: '1/5' }, 'end', /at most 24 hours/],
  [{ date: '2/30/2027' }, 'date', /Enter a date/],
  [{ rate: '0' }, 'rate', /above 0/],
  [{ rate: '10000.01' }, 'rate', /up to 10,000/],
  [{ rate: '20.12345' }, 'rate', /Enter a rate/],
  [{ note: 'x'.repeat(501) }, 'note', /500 characters/],
  [{ breaks: [breakOf(480)] }, 'breaks.0.minutes', /No paid time/],
  [{ breaks: [timed('1645', '1715')] }, 'breaks.0.end', /inside the shift/],
  [{ breaks: [timed('12', '13'), timed('1230', '14')] }, 'breaks.1.end', /overlaps another/],
  [{ date: '11/7/2027', start: '1:45' }, 'startOccurrence', /happened twice/],
])('%j is refused beside %s', (text, field, message) => {
  expect(read(text).errors).toEqual({ [field]: expect.stringMatching(message) });
});

test.each([
  ['a whole day', shiftOn('2027-11-06', '08:00-08:00')],
  ['half an hour across the repeated hour', shiftOn('2027-11-07', '01:45-03:00', { end: '2027-11-07T01:15-05:00' })],
  [
    'a typed rate',
    shiftOn('2027-01-04', '09:00-17:00', { rate: '21.125', rateTyped: true, breaks: [{ minutes: 20 }] }),
  ],
  ['a rate that the role no longer has', shiftOn('2027-01-04', '09:00-17:00', { rate: '18.00' })],
])('opening and saving keeps %s as it was', (_, saved) => {
  expect(read(shiftText(saved, words), { saved }).value).toEqual(saved);
});

test('a shift moved past a raise takes the new rate', () => {
  const setup = setupUnder(
    'basic',
    {},
    { roles: [{ ...role, pay: changeTerms(role.pay, { rate: '22' }, '2027-01-06') }] },
  );
  expect(read({ date: '1/6' }, { setup, saved: shiftOn('2027-01-04', '09:00-17:00') }).value).toMatchObject({
    rate: '22',
    rateTyped: false,
  });
});
