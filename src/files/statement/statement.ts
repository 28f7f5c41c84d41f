import { shortfallOf } from '../../audit/ledger';
import type { DateRange } from '../../model/calendar';
import { addUp } from '../../model/lists';
import type { Money } from '../../model/money';
import { spanning } from '../../model/range';
import type { Setup } from '../../model/setup';
import type { Steps } from '../../model/steps';
import { isShiftLine } from '../../pay/line';
import { arithmeticOf, describeFinding, verdictSentence } from '../../words/findings';
import { differentialLabel, dotted, workweekLabel } from '../../words/names';
import { roundingLabel, ruleFootnotes, ruleSentences, rulesName, termsDuring } from '../../words/rules';
import { findingsToAsk, timecardSentences } from '../claim';
import type { Letterhead } from '../message';
import { dailyLog } from './daily-log';
import { list, markup, table, type Content } from './html';
import { periodTable, totalOf, type StatedPeriod } from './period-table';
import { STYLE } from './style';

/** More would push the summary past its one page. The table of periods has them all. */
const MOST_IN_SUMMARY = 6;

function summary(
  periods: readonly StatedPeriod[],
  range: DateRange,
  { job }: Setup,
  { words, today, workerName }: Letterhead,
): Content {
  const { t } = words;
  const money = (amount: Money) => words.money(amount, job.currency);
  const checked = periods.filter((period) => period.checked);
  const figures = [
    [t('statement.shiftsWorked'), words.count(addUp(periods, ({ payroll }) => payroll.shifts.length))],
    [t('pay.netHours'), words.hours(addUp(periods, ({ payroll }) => payroll.totals.netMinutes))],
    [t('statement.earnedInAll'), money(totalOf(periods, 'earned'))],
    [t('statement.periodsChecked'), t('find.count', { found: checked.length, all: periods.length })],
    [t('statement.earnedInChecked'), money(totalOf(checked, 'earned'))],
    [t('statement.paidInChecked'), money(totalOf(checked, 'paid'))],
    [t('ledger.repaid'), money(totalOf(checked, 'repaid'))],
  ];
  const largest = periods
    .filter(({ owed }) => owed.gt(0))
    .sort((a, b) => b.owed.compare(a.owed))
    .slice(0, MOST_IN_SUMMARY);
  const twice = addUp(periods, ({ payroll }) => payroll.countedTwice);
  return markup`<section class="summary">
    <h1>${t('statement.heading')}</h1>
    <p><strong>${dotted(workerName, job.name, words.range(range))}</strong></p>
    <p class="quiet">${t('statement.prepared', { date: words.date(today) })}</p>
    <p class="owed">${t('statement.owed')}<strong>${money(totalOf(periods, 'owed'))}</strong></p>
    ${table(
      [
        { heading: t('statement.summary'), cell: ([label]) => label },
        { heading: t('pay.total'), figures: true, cell: ([, figure]) => figure },
      ],
      figures,
    )}
    ${largest.length > 0 && markup`<h2>${t('statement.largest')}</h2>`}
    ${list(largest.map(({ period, owed }) => `${words.range(period)}: ${money(owed)}`))}
    ${twice > 0 && markup`<p>${t('common.countedTwice', { time: words.duration(twice) })}</p>`}
    <h2>${t('statement.about')}</h2>
    <p>${t('statement.method')}</p>
    <p>${t('common.disclaimer')}</p>
  </section>`;
}

function findings({ period, payroll, checked }: StatedPeriod, { words, withNotes }: Letterhead): Content {
  const { currency } = payroll.log.job;
  const timecard = timecardSentences(payroll, words);
  const audit = checked && shortfallOf(checked.audit).gt(0) ? checked.audit : undefined;
  const note = withNotes && checked?.comparison.note;
  if (!audit && !note && timecard.length === 0) return null;
  const described = audit ? findingsToAsk(audit).map((finding) => describeFinding(finding, currency, words)) : [];
  const verdict =
    audit &&
    (described.length > 0
      ? verdictSentence(audit, currency, words)
      : words.t('compare.sentence.under', { amount: words.money(audit.shortBy, currency) }));
  return markup`<article>
    <h3>${words.range(period)}</h3>
    <p>${verdict}</p>
    ${described.map(({ says, expected }) => markup`<p>${says} ${expected.length > 0 && words.t('message.expected')}</p>${list(expected)}`)}
    ${timecard.length > 0 && markup`<p>${words.t('message.timecard')}</p>${list(timecard)}`}
    ${note && markup`<p class="note">${note}</p>`}
  </article>`;
}

function rules(periods: readonly StatedPeriod[], range: DateRange, { job }: Setup, { words }: Letterhead): Content {
  const { t } = words;
  const used = periods
    .flatMap(({ payroll }) => payroll.lines)
    .flatMap((line) => (line.kind === 'differential' ? [[line.terms, line.differential.name] as const] : []));
  return [
    termsDuring(job, range).map((terms) => [
      markup`<h3>${dotted(rulesName(terms, words), terms.from && t('fromWhen.since', { date: words.date(terms.from) }))}</h3>`,
      list([
        ...ruleSentences(terms, words),
        t(terms.workweekStart ? 'statement.workweek' : 'statement.workweekAssumed', {
          start: workweekLabel(terms, words),
        }),
        `${t('rounding.title')}: ${roundingLabel(terms.roundingMinutes, words)}.`,
        ...ruleFootnotes(terms.ruleSet, words),
      ]),
    ]),
    used.length > 0 && markup`<h3>${t('differential.many')}</h3>`,
    list([...new Map(used)].map(([terms, name]) => `${name}: ${differentialLabel(terms, words)}`)),
    markup`<h3>${t('statement.assumptions')}</h3>`,
    list([
      t('statement.assumes.breaks'),
      t('statement.assumes.rounding'),
      t('statement.assumes.paid'),
      t('statement.assumes.marks'),
    ]),
  ];
}

/** One job's statement, as a page to print. There must be at least one period. */
export function* statementHtml(periods: readonly StatedPeriod[], setup: Setup, letterhead: Letterhead): Steps<string> {
  const { words } = letterhead;
  const { t } = words;
  const { currency } = setup.job;
  const range = periods.map(({ period }) => period).reduce(spanning);
  const otherPay = periods.flatMap(({ period, payroll }) =>
    arithmeticOf(
      payroll.lines.filter((line) => !isShiftLine(line)),
      currency,
      words,
    ).map((line) => dotted(words.range(period), line)),
  );
  const found = periods.map((period) => findings(period, letterhead)).filter(Boolean);
  const log = yield* dailyLog(
    periods.flatMap(({ payroll }) => payroll.shifts),
    setup,
    letterhead,
  );

  return markup`<!doctype html>
<html lang="${words.language}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>${t('statement.heading')}</title>
  <style>${STYLE}</style>
</head>
<body>
  ${summary(periods, range, setup, letterhead)}
  <h2>${t('statement.periods')}</h2>${periodTable(periods, currency, words)}
  ${found.length > 0 && markup`<h2>${t('statement.findings')}</h2>${found}`}
  <h2>${t('statement.log')}</h2>${log}
  ${otherPay.length > 0 && markup`<h2>${t('period.noRole')}</h2>${list(otherPay)}`}
  <h2>${t('period.rules')}</h2>${rules(periods, range, setup, letterhead)}
  <p class="quiet">${t('common.disclaimer')}</p>
</body>
</html>`.markup;
}
