import type { LedgerPeriod, Standing } from '../../audit/ledger';
import type { PayrollPeriod } from '../../audit/payroll-period';
import { addUp } from '../../model/lists';
import { sum, type Currency } from '../../model/money';
import { BANDS } from '../../pay/line';
import type { Words } from '../../words/words';
import { table, type Html, type TableColumn } from './html';

export type StatedPeriod = LedgerPeriod & Standing & { payroll: PayrollPeriod };

const AMOUNTS = ['earned', 'paid', 'repaid', 'owed'] as const;

export const totalOf = (periods: readonly StatedPeriod[], amount: (typeof AMOUNTS)[number]) =>
  sum(periods.flatMap((period) => period[amount] ?? []));

/** A row for each period, with the columns that wage-claim forms ask for. */
export function periodTable(periods: readonly StatedPeriod[], currency: Currency, words: Words): Html {
  const { t } = words;
  const hours = BANDS.flatMap((band): TableColumn<StatedPeriod>[] => {
    const minutesOf = ({ payroll }: StatedPeriod) => payroll.totals.minutes[band];
    const total = addUp(periods, minutesOf);
    if (band === 'double' && total === 0) return [];
    return [
      {
        heading: t(`pay.hours.${band}`),
        figures: true,
        cell: (period) => words.hours(minutesOf(period)),
        total: words.hours(total),
      },
    ];
  });
  const amounts = AMOUNTS.map((amount): TableColumn<StatedPeriod> => ({
    heading: t(`ledger.${amount}`),
    figures: true,
    cell: (period) =>
      period[amount] && (period.checked ?? amount === 'earned') ? words.amount(period[amount], currency) : '–',
    total: words.amount(totalOf(periods, amount), currency),
  }));
  return table(
    [
      { heading: t('schedule.title'), cell: ({ period }) => words.range(period), total: t('pay.total') },
      ...hours,
      ...amounts,
      { heading: t('ledger.statusLabel'), cell: ({ status }) => t(`ledger.status.${status}`) },
    ],
    periods,
  );
}
