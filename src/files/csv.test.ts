import { parse } from 'papaparse';
import { entriesOf, reader, setupUnder, shiftOn, WEEK, ZONE } from '../../tests/support/small-log';
import { finish } from '../model/steps';
import { priceJob } from '../pay/job-pay';
import { csvFile, csvRow } from './csv';
import { openText } from './timesheet/open';
import { readTimesheet } from './timesheet/read';

const setup = setupUnder();
const csvOf = (...shifts) =>
  csvFile(
    priceJob(setup.job, setup, entriesOf(shifts)).shifts.map((each) => csvRow(each, setup)),
    WEEK,
  ).text;
const rowOf = (shift) => parse(csvOf(shift), { header: true }).data[0];

test('hours have two to four decimals, and money is rounded once', () => {
  expect(rowOf(shiftOn('2027-01-04', '09:00-16:20', { rate: '16.125' }))).toMatchObject({
    rate: '16.125',
    net_hours: '7.3333',
    ot_hours: '0.00',
    gross: '118.25',
  });
});

test.each([
  ['=1+1', "'=1+1"],
  ['\n@SUM(A1)\nlate', "'@SUM(A1) late"],
  ['said "bye", left', 'said "bye", left'],
])('the note %j is written as %j', (note, written) => {
  expect(rowOf(shiftOn('2027-01-04', '09:00-17:00', { note })).note).toBe(written);
});

test('the file comes back through the import with the same times, breaks, roles, rates and notes', () => {
  const shifts = [
    shiftOn('2026-10-31', '22:00-06:00', { breaks: [{ minutes: 45 }], note: '-5 outside' }),
    shiftOn('2026-11-01', '06:30-09:00', { rate: '21.125', note: "'tis" }),
  ];
  const reading = finish(readTimesheet(openText(csvOf(...shifts)).source, {}, { zone: ZONE, today: reader.today }));
  expect(reading.shifts).toMatchObject(
    shifts.map(({ start, end, breaks, rate, note }) => ({ start, end, breaks, rate, note, role: 'Barista' })),
  );
});
