import { asksAboutTips, otherPayText, readOtherPay, rolesFor } from '../../forms/other-pay-form';
import { termsOn } from '../../model/dated';
import { OTHER_PAY_KINDS, raisesOvertime, type OtherPay } from '../../model/other-pay';
import { jobOf } from '../../model/setup';
import { RULE_SETS } from '../../pay/rule-sets';
import { jobName } from '../../words/names';
import type { ScreenProps } from '../app/routes';
import { useReader, useSetup, useStamper } from '../app/session';
import { useSave } from '../data/use-save';
import { useMayChange } from '../editor/use-checked-periods';
import { ChoiceField, DateField, HoursField, optionsOf, TextField, ToggleField } from '../forms/fields';
import { FormPage, useLeave } from '../forms/form-page';
import { useText, useTextForm } from '../forms/use-text-form';
import { useAsk } from '../parts/ask';

export function OtherPayEditor({ route }: ScreenProps<'OtherPayEditor'>) {
  const { saved } = route.params;
  const reader = useReader();
  const { words, today } = reader;
  const { t } = words;
  const setup = useSetup();
  const stamper = useStamper();
  const ask = useAsk();
  const save = useSave();
  const mayChange = useMayChange();
  const form = useTextForm(otherPayText(saved, setup, reader), (text) =>
    readOtherPay(text, saved, setup, stamper, reader),
  );
  const leave = useLeave(form.formState.isDirty);
  const { control } = form;
  const text = useText(control);
  const job = jobOf(setup, text);
  const { roles, role } = rolesFor(text, setup);
  const leaveCounts = text.kind === 'leave' && RULE_SETS[termsOn(job.terms, today).ruleSet].leaveCounts;

  async function onSave(pay: OtherPay) {
    const jobs = asksAboutTips(text, setup) ? [{ ...job, tipsThroughPayroll: text.tipsThroughPayroll }] : [];
    return (await mayChange([pay, saved])) && save({ put: { otherPay: [pay], jobs } });
  }

  async function onDelete(pay: OtherPay) {
    const sure =
      (await ask.confirm({ title: t('otherPay.deleteTitle') }, t('common.delete'), 'danger')) &&
      (await mayChange([pay]));
    if (sure && (await save({ remove: { otherPay: [pay.id] } }, { done: t('otherPay.deleted') }))) leave();
  }

  return (
    <FormPage
      title={t('otherPay.title')}
      form={form}
      leave={leave}
      onSave={onSave}
      onDelete={saved && (() => onDelete(saved))}
    >
      {setup.jobs.length > 1 && (
        <ChoiceField
          control={control}
          name="jobId"
          label={t('jobs.job')}
          options={setup.jobs.map((each) => ({ value: each.id, label: jobName(each, words) }))}
        />
      )}
      <ChoiceField
        control={control}
        name="kind"
        label={t('otherPay.kindLabel')}
        hint={t(`otherPay.about.${text.kind}`)}
        options={optionsOf(OTHER_PAY_KINDS, (kind) => t(`otherPay.kind.${kind}`))}
      />
      <DateField control={control} name="date" label={t('common.date')} />
      <ChoiceField
        control={control}
        name="by"
        label={t('otherPay.by')}
        options={optionsOf(['amount', 'hours'], (by) => t(`otherPay.as.${by}`))}
      />
      {text.by === 'amount' && (
        <TextField control={control} name="amount" keypad="decimal" label={t('common.amount')} />
      )}
      {(text.by === 'hours' || text.kind === 'leave') && (
        <HoursField
          control={control}
          name="hours"
          label={t('common.hours')}
          hint={leaveCounts ? t('rules.leaveCounts') : text.by === 'amount' ? t('common.optional') : undefined}
        />
      )}
      {text.by === 'hours' && (
        <ChoiceField
          control={control}
          name="roleId"
          label={t('otherPay.atRateOf')}
          value={role?.id}
          options={roles.map(({ id, name, colour }) => ({ value: id, label: name, swatch: colour }))}
        />
      )}
      {leaveCounts && (
        <ToggleField control={control} name="sick" label={t('otherPay.sick')} hint={t('otherPay.sickHint')} />
      )}
      {raisesOvertime(text.kind) && (
        <DateField
          control={control}
          name="earnedFrom"
          label={t('otherPay.earnedFrom')}
          hint={t('otherPay.earnedFromHint')}
        />
      )}
      {asksAboutTips(text, setup) && (
        <ChoiceField
          control={control}
          name="tipsThroughPayroll"
          label={t('otherPay.tipsQuestion')}
          hint={t('otherPay.tipsHint')}
          options={optionsOf([true, false], (yes) => t(yes ? 'common.yes' : 'common.no'))}
        />
      )}
      <TextField control={control} name="note" label={t('common.note')} multiline />
    </FormPage>
  );
}
