import { fieldsFor } from '../../forms/fields';
import { termsOn } from '../../model/dated';
import { exact, type Decimal } from '../../model/money';
import { PERIOD_TYPES, type PeriodType } from '../../model/pay-period';
import { ofJob } from '../../model/setup';
import { Rows, Section } from '../../ui/layout';
import { useDevice, useReader, useSetup } from '../app/session';
import { useSave } from '../data/use-save';
import { ValueRow } from '../forms/value-row';

function GoalRow({ periodType }: { periodType: PeriodType }) {
  const reader = useReader();
  const { words, today } = reader;
  const { t } = words;
  const { job, goals } = useSetup();
  const { newId } = useDevice();
  const save = useSave();
  const goal = ofJob(goals, job).find((each) => each.periodType === periodType);

  function setGoal(amount: Decimal | null) {
    const id = goal?.id ?? newId();
    return save(amount ? { put: { goals: [{ id, jobId: job.id, periodType, amount }] } } : { remove: { goals: [id] } });
  }

  const row = {
    title: t(`goal.for.${periodType}`),
    detail: termsOn(job.terms, today).schedule.type === periodType ? t('goal.shownOnPeriod') : undefined,
    value: goal ? words.money(exact(goal.amount), job.currency) : undefined,
  };
  return (
    <ValueRow
      row={row}
      keypad="decimal"
      hint={t('goal.hint')}
      text={words.typedNumber(goal?.amount ?? null)}
      schema={() => fieldsFor(reader).positiveAmount().nullable()}
      onSave={setGoal}
    />
  );
}

export function Goals() {
  return (
    <Section title={useReader().words.t('goal.many')}>
      <Rows>
        {PERIOD_TYPES.map((periodType) => (
          <GoalRow key={periodType} periodType={periodType} />
        ))}
      </Rows>
    </Section>
  );
}
