import type Fraction from 'fraction.js';
import type { Gap, GapLine } from '../../audit/gap';
import type { PayrollPeriod } from '../../audit/payroll-period';
import { decimalsOf } from '../../model/money';
import { BANDS, type PayLine } from '../../pay/line';
import { Rows, Section } from '../../ui/layout';
import { Badge } from '../../ui/notice';
import { Row } from '../../ui/row';
import { useWords } from '../app/session';
import { useShowWorking } from '../working/use-show-working';
import { GAP_TONES } from './use-verdict';

/** The estimate against the stub, line by line. No question ever holds it back. */
export function GapTable({ gap, payroll: { log, lines } }: { gap: Gap; payroll: PayrollPeriod }) {
  const words = useWords();
  const { t } = words;
  const showWorking = useShowWorking(log.job);

  function rowFor(
    title: string,
    { estimate, stub, difference, percent }: GapLine,
    behind: PayLine[],
    places = 2,
    unit = '',
  ) {
    const figure = (value: Fraction | null) => (value ? words.fixed(value, places) + unit : t('compare.notEntered'));
    return {
      title,
      detail: t('compare.both', { estimate: figure(estimate), stub: figure(stub) }),
      value: difference ? words.signed(difference, places) + unit : '–',
      valueDetail: percent ? `${words.signed(percent, 1)}%` : '–',
      onPress: () => showWorking(title, behind),
    };
  }

  const { double } = gap.hours;
  const bands = BANDS.filter((band) => band !== 'double' || double.stub !== null || double.estimate.gt(0));
  return (
    <Section title={t('compare.table')}>
      <Rows>
        {bands.map((band) => (
          <Row
            key={band}
            {...rowFor(
              t(`pay.hours.${band}`),
              gap.hours[band],
              lines.filter(({ kind }) => kind === band),
              2,
              ' h',
            )}
          />
        ))}
        <Row
          total
          tone={gap.label === 'within' ? undefined : GAP_TONES[gap.label]}
          {...rowFor(t('compare.gross'), gap.gross, lines, decimalsOf(log.job.currency))}
        >
          {gap.label !== 'within' && <Badge tone={GAP_TONES[gap.label]} label={t(`compare.label.${gap.label}`)} />}
        </Row>
      </Rows>
    </Section>
  );
}
