import { useDeferredValue, useMemo, useState } from 'react';
import { shortfallOf } from '../../audit/ledger';
import type { PayrollPeriod } from '../../audit/payroll-period';
import { BLANK_STUB, readStubs, stubText, type Entered, type StubsText } from '../../forms/paystub-form';
import { NO_ANSWERS } from '../../model/answers';
import type { DateRange } from '../../model/calendar';
import type { Comparison } from '../../model/comparison';
import { isSame } from '../../model/dated';
import { exact, toAmount } from '../../model/money';
import { periodOf } from '../../model/range';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { useRoutes } from '../app/routes';
import { useReader, useStamper } from '../app/session';
import { useSave } from '../data/use-save';
import { TextField } from '../forms/fields';
import { FormPage, useLeave } from '../forms/form-page';
import { EDITED, useText, useTextForm } from '../forms/use-text-form';
import { useAsk } from '../parts/ask';
import { CountedTwice, Disclaimer } from '../parts/disclaimer';
import { AuditSection } from './audit-section';
import { BackPayField } from './back-pay-field';
import { GapTable } from './gap-table';
import { OpenQuestion } from './open-question';
import { StubFields } from './stub-fields';
import { UnconfirmedPlans } from './unconfirmed-plans';
import { useVerdict } from './use-verdict';
import { VerdictPanel } from './verdict-panel';

interface Props {
  payroll: PayrollPeriod;
  comparisons: Comparison[];
  onMove: (period: DateRange) => void;
}

export function CompareForm({ payroll, comparisons, onMove }: Props) {
  const reader = useReader();
  const { words } = reader;
  const { t } = words;
  const stamper = useStamper();
  const routes = useRoutes();
  const ask = useAsk();
  const save = useSave();
  const {
    period,
    log: { job },
  } = payroll;
  const [id] = useState(() => comparisons.find((each) => isSame(periodOf(each), period))?.id ?? stamper.newId());
  const saved = comparisons.find((each) => each.id === id);
  const estimate = toAmount(payroll.totals.gross, job.currency);

  const initial: StubsText = {
    stubs: saved?.stubs.map((stub) => stubText(stub, words)) ?? [BLANK_STUB],
    answers: saved?.answers ?? NO_ANSWERS,
    backPayFor: saved?.backPayFor ?? null,
    note: saved?.note ?? '',
  };
  const form = useTextForm(initial, (typed) => readStubs(typed, reader));
  const leave = useLeave(form.formState.isDirty);
  const text = useDeferredValue(useText(form.control));
  const verdict = useVerdict(
    payroll,
    useMemo(() => readStubs(text, reader).value, [text, reader]),
  );

  async function onSave(entered: Entered) {
    // Two comparisons of the same days would count one shortfall twice.
    const others = comparisons.filter((each) => each.id !== id);
    const question = {
      title: t('compare.replaceTitle'),
      text: t('compare.replace', { periods: others.map((each) => words.range(periodOf(each))).join('; ') }),
    };
    if (others.length > 0 && !(await ask.confirm(question, t('compare.replaceYes'), 'danger'))) return false;
    const comparison = {
      ...entered,
      id,
      jobId: job.id,
      periodStart: period.from,
      periodEnd: period.to,
      followUp: saved?.followUp ?? 'open',
      estimate,
      savedAt: stamper.now,
    };
    return save(
      { put: { comparisons: [comparison] }, remove: { comparisons: others.map((each) => each.id) } },
      { done: others.length > 0 ? t('compare.replaced') : undefined },
    );
  }

  async function onDelete() {
    const sure = await ask.confirm({ title: t('compare.deleteTitle') }, t('common.delete'), 'danger');
    if (sure && (await save({ remove: { comparisons: [id] } }, { done: t('compare.deleted') }))) leave();
  }

  /** The message and the statement are made from what is saved. */
  const saveThen = (go: () => void) =>
    form.handleSubmit(async (entered) => {
      if ((!saved || form.formState.isDirty) && !(await onSave(entered))) return;
      form.reset(form.getValues());
      go();
    });

  return (
    <FormPage title={t('compare.title')} form={form} leave={leave} onSave={onSave} onDelete={saved && onDelete}>
      <VerdictPanel payroll={payroll} verdict={verdict} />
      <CountedTwice minutes={payroll.countedTwice} />
      {saved && saved.estimate !== estimate && (
        <Notice
          text={t('compare.estimateChanged', {
            then: words.money(exact(saved.estimate), job.currency),
            now: words.money(exact(estimate), job.currency),
          })}
        />
      )}
      <UnconfirmedPlans planned={payroll.planned} />
      {payroll.cashTips.gt(0) && (
        <Notice text={t('compare.cashTips', { amount: words.money(payroll.cashTips, job.currency) })} />
      )}
      <StubFields form={form} payroll={payroll} />
      <BackPayField
        form={form}
        period={period}
        surplus={verdict?.gap.label === 'over' && verdict.audit.gap.gt(0) ? verdict.audit.gap : undefined}
      />
      {verdict?.audit.question && (
        <OpenQuestion
          question={verdict.audit.question}
          job={job}
          onMove={onMove}
          onAnswer={(code, answer) => form.setValue(`answers.${code}`, answer, EDITED)}
        />
      )}
      {verdict && (
        <>
          <GapTable gap={verdict.gap} payroll={payroll} />
          <AuditSection audit={verdict.audit} payroll={payroll}>
            {shortfallOf(verdict.audit).gt(0) && (
              <Button
                icon="chatbox-outline"
                label={t('message.title')}
                onPress={saveThen(() => routes.navigate('Message', { period }))}
              />
            )}
          </AuditSection>
        </>
      )}
      <Rows>
        {verdict && (
          <Row
            icon="document-text-outline"
            title={t('statement.title')}
            onPress={saveThen(() => routes.navigate('Statement', { range: period }))}
          />
        )}
        <Row
          icon="git-compare-outline"
          title={t('timecard.title')}
          detail={t(payroll.timecard ? 'timecard.loaded' : 'timecard.invitation')}
          onPress={() => routes.navigate('Timecard', { period })}
        />
        {!isSame(text.answers, NO_ANSWERS) && (
          <Row
            icon="refresh"
            title={t('audit.askAgain')}
            onPress={() => form.setValue('answers', NO_ANSWERS, EDITED)}
          />
        )}
      </Rows>
      <TextField control={form.control} name="note" label={t('common.note')} multiline />
      <Disclaimer />
    </FormPage>
  );
}
