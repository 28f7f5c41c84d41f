import { differential } from '../../dev/sample-records';
import { reader, role, setupUnder, stamper } from '../../tests/support/small-log';
import { termsOn } from '../model/dated';
import { differentialText, readDifferential } from './differential-form';
import { readRole, roleText } from './role-form';
import { overtimeForm, ruleSetForm } from './terms-forms';

const setup = setupUnder();
const ALWAYS = { applies: 'always', from: '' };
const FROM_NEW_YEAR = { applies: 'fromDate', from: '1/1/2027' };
const edit = (form, job, text) =>
  form.read({ ...form.text(termsOn(job.terms, reader.today), job, reader), ...text }, job, reader).value;

test('a change for all shifts leaves the history of other terms alone', () => {
  const dated = edit(overtimeForm, setup.job, { weeklyOtHours: '37:30', ...FROM_NEW_YEAR });
  expect(edit(overtimeForm, dated, { otMultiplier: '2', ...ALWAYS }).terms).toMatchObject([
    { from: null, weeklyOtHours: 40, otMultiplier: '2' },
    { from: '2027-01-01', weeklyOtHours: 37.5, otMultiplier: '2' },
  ]);
});

test('"keep my rules" is an answer, and keeps them', () => {
  const own = { ...edit(overtimeForm, setup.job, { dailyOtHours: '8', ...ALWAYS }), rulesChosen: false };
  expect(edit(ruleSetForm, own, { ruleSet: 'basic', ...ALWAYS })).toEqual({ ...own, rulesChosen: true });
});

test('a role’s name is unique among active roles, whatever its case', () => {
  const text = { ...roleText(undefined, setup, reader), name: ' barista ', rate: '19' };
  expect(readRole(text, undefined, setup, stamper, reader).errors).toEqual({
    name: 'That name is in use. Choose another.',
  });
  expect(
    readRole(text, undefined, { ...setup, roles: [{ ...role, archived: true }] }, stamper, reader).value.name,
  ).toBe('barista');
});

test('new terms for a differential must say from when, and a new name need not', () => {
  const saved = differential('Night', { value: '2', windowStart: '22:00', windowEnd: '06:00' });
  const read = (text) =>
    readDifferential({ ...differentialText(saved, reader), ...text }, saved, setup, stamper, reader);
  expect(read({ name: 'Nights' }).value).toEqual({ ...saved, name: 'Nights' });
  expect(read({ value: '3' }).errors).toEqual({ applies: 'Choose when this change starts.' });
  expect(read({ value: '3', ...FROM_NEW_YEAR }).value.terms).toMatchObject([
    { value: '2' },
    { from: '2027-01-01', value: '3' },
  ]);
});
