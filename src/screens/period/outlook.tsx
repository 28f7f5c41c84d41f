import { isWithin } from '../../model/calendar';
import { termsOn } from '../../model/dated';
import { asShown, exact } from '../../model/money';
import { ofJob } from '../../model/setup';
import { isWorked } from '../../pay/job-pay';
import { isHoursLine } from '../../pay/line';
import { goalPercent, minutesBeforeOvertime, workweekOf } from '../../pay/period';
import { datedWithin, totalsOf } from '../../pay/totals';
import { Bar } from '../../ui/bar';
import { Rows } from '../../ui/layout';
import { Row } from '../../ui/row';
import { useColours } from '../../ui/theme';
import { dotted } from '../../words/names';
import { useReader, useSetup } from '../app/session';
import { useShowWorking } from '../working/use-show-working';
import type { PeriodProps } from './use-period';

/** Where the period is heading: the goal, the planned shifts, and how far off overtime is. */
export function Outlook({ period, pay }: PeriodProps) {
  const { words, today } = useReader();
  const { t } = words;
  const { good } = useColours();
  const { job } = pay.log;
  const { currency } = job;
  const showWorking = useShowWorking(job);
  const { type } = termsOn(job.terms, period.from).schedule;
  const goal = ofJob(useSetup().goals, job).find(({ periodType }) => periodType === type);

  const [earnedLines, forecastLines] = [datedWithin(pay.lines, period), datedWithin(pay.forecast, period)];
  const [earned, forecast] = [totalsOf(earnedLines), totalsOf(forecastLines)];
  const planned = datedWithin(pay.shifts, period).filter((shift) => !isWorked(shift));
  const hasPlans = planned.length > 0;
  const left = isWithin(today, period) ? minutesBeforeOvertime(job, pay.lines, today) : undefined;
  if (!goal && !hasPlans && left === undefined) return null;

  const percent = goal ? goalPercent(earned.gross, goal.amount, currency) : 0;
  const figure = (title: string, lines: typeof earnedLines) => ({ title, onPress: () => showWorking(title, lines) });
  return (
    <Rows>
      {goal && (
        <Row
          {...figure(t('goal.title'), earnedLines)}
          value={`${percent}%`}
          detail={dotted(
            t('goal.earnedOf', {
              earned: words.money(earned.gross, currency),
              goal: words.money(exact(goal.amount), currency),
            }),
            hasPlans && t('period.withPlans', { figure: `${goalPercent(forecast.gross, goal.amount, currency)}%` }),
          )}
        >
          <Bar value={percent} max={100} colour={percent >= 100 ? good : undefined} />
        </Row>
      )}
      {hasPlans && (
        <>
          <Row
            {...figure(
              t('shifts.planned'),
              datedWithin(
                planned.flatMap(({ lines }) => lines),
                period,
              ),
            )}
            detail={dotted(
              t('common.shifts', { count: planned.length }),
              words.hours(forecast.netMinutes - earned.netMinutes),
            )}
            value={words.difference(asShown(forecast.gross, currency).sub(asShown(earned.gross, currency)), currency)}
          />
          <Row
            {...figure(t('period.forecast'), forecastLines)}
            detail={t('period.forecastIs')}
            value={words.amount(forecast.gross, currency)}
          />
        </>
      )}
      {left !== undefined && (
        <Row
          {...figure(t('period.beforeOvertime'), datedWithin(pay.lines, workweekOf(job, today)).filter(isHoursLine))}
          detail={dotted(
            t('period.thisWorkweek'),
            hasPlans &&
              t('period.withPlans', { figure: words.hours(minutesBeforeOvertime(job, pay.forecast, today) ?? 0) }),
          )}
          value={words.hours(left)}
        />
      )}
    </Rows>
  );
}
