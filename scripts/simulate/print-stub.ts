import { addUp, groupBy } from '../../src/model/lists';
import type { Paystub, StubLine, StubLineKind } from '../../src/model/paystub';
import { misread, runPayroll, type Books, type Extra } from './payroll';

export interface Layout {
  /** 45 h and 5 h at 0.5×, in place of 40 h and 5 h at 1.5×. */
  isHalfTime: boolean;
  /** Amounts come from the hours as printed, not from exact minutes. */
  paysPrintedHours: boolean;
}

const toCents = (amount: number): string => (amount + 1e-9).toFixed(2);

const extraLine = ({ kind, amount }: Extra): StubLine => ({
  kind,
  label: '',
  hours: null,
  rate: null,
  amount: toCents(amount),
});

function stubOf(lines: StubLine[]): Paystub {
  const gross = toCents(addUp(lines, ({ amount }) => Number(amount)));
  return { regularHours: null, overtimeHours: null, doubleHours: null, gross, lines };
}

export const withTips = ({ lines }: Paystub, amount: number): Paystub =>
  stubOf([...lines, extraLine({ kind: 'tips', amount })]);

/** A line for each regular rate, and one blended line for each other band. */
export function printStub(books: Books, { isHalfTime, paysPrintedHours }: Layout): Paystub {
  const paid = runPayroll(books);
  function line(kind: StubLineKind, worked: number, rate: number): StubLine[] {
    if (worked === 0 || rate === 0) return [];
    const minutes = books.misreadsMinutes === 'ofEachLine' ? misread(worked) : worked;
    const hours = toCents(minutes / 60);
    const amount = toCents(rate * (paysPrintedHours ? Number(hours) : minutes / 60));
    return [{ kind, label: '', hours, rate: rate.toFixed(4), amount }];
  }

  const regular = groupBy(
    paid.filter(({ band }) => isHalfTime || band === 'regular'),
    ({ rate }) => rate,
  );
  const lines = [
    ...[...regular].flatMap(([rate, own]) =>
      line(
        'regular',
        addUp(own, ({ minutes }) => minutes),
        rate,
      ),
    ),
    ...(['overtime', 'double'] as const).flatMap((kind) => {
      const own = paid.filter(({ band }) => band === kind);
      const total = addUp(own, ({ minutes }) => minutes);
      return line(
        kind,
        total,
        addUp(own, ({ minutes, rate, extra }) => minutes * (isHalfTime ? extra : rate + extra)) / total,
      );
    }),
    ...line(
      'premium',
      addUp(paid, ({ nightMinutes }) => nightMinutes),
      books.nightRate,
    ),
    ...books.extras.map(extraLine),
  ];
  return stubOf(lines);
}
