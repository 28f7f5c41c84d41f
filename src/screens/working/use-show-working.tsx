import type { Job } from '../../model/job';
import { useDialog } from '../../ui/dialog';
import { amountOf, type PayLine } from '../../pay/line';
import { datesOf } from '../../pay/period';
import { PAY_ROWS, rowOf, totalsOf } from '../../pay/totals';
import { Card, Rows, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Small, Text } from '../../ui/text';
import { bothWays, regularRateSteps, regularRateWeeks, workingOf } from '../../words/working';
import { useSetup, useWords } from '../app/session';
import { RoundingRow } from './rounding-row';

function Working({ lines, job: { currency } }: { lines: readonly PayLine[]; job: Job }) {
  const words = useWords();
  const { t } = words;
  const setup = useSetup();
  const { gross, netMinutes } = totalsOf(lines);
  if (lines.length === 0) return <Text>{t('working.none')}</Text>;

  return (
    <>
      {PAY_ROWS.map((row) => {
        const own = lines.filter((line) => rowOf(line) === row).sort((a, b) => a.day - b.day);
        return (
          own.length > 0 && (
            <Section key={row} title={t(`pay.row.${row}`)}>
              <Rows>
                {own.map((line, index) => {
                  const {
                    title,
                    steps: [sum = '', ...rules],
                    amount,
                  } = workingOf(line, setup, currency, words);
                  return (
                    <Row key={index} title={sum} value={words.amount(amount, currency)}>
                      <Small>{[title, ...rules].join('\n')}</Small>
                    </Row>
                  );
                })}
              </Rows>
            </Section>
          )
        );
      })}
      <Rows>
        <RoundingRow amounts={lines.map(amountOf)} currency={currency} />
        <Row
          total
          title={t('pay.total')}
          detail={netMinutes > 0 ? bothWays(netMinutes, words) : undefined}
          value={words.amount(gross, currency)}
        />
      </Rows>
      {regularRateWeeks(lines).map((week) => (
        <Section key={week.first} title={t('working.regularRate', { week: words.range(datesOf(week)) })}>
          <Card gap="xs">
            {regularRateSteps(week, words).map((step, index, steps) => (
              <Text key={step} kind={index === steps.length - 1 ? 'strong' : 'small'}>
                {step}
              </Text>
            ))}
          </Card>
        </Section>
      ))}
    </>
  );
}

/** Opens the lines behind a figure. */
export function useShowWorking(job: Job): (title: string, lines: readonly PayLine[]) => Promise<unknown> {
  const open = useDialog();
  return (title, lines) => open(title, () => <Working lines={lines} job={job} />);
}
