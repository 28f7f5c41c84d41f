import { useFieldArray, useWatch } from 'react-hook-form';
import type { PayrollPeriod } from '../../audit/payroll-period';
import { BLANK_STUB } from '../../forms/paystub-form';
import { Button } from '../../ui/button';
import { Fold } from '../../ui/fold';
import { Section } from '../../ui/layout';
import { useWords } from '../app/session';
import { SideBySide } from '../forms/field-groups';
import { HoursField, TextField } from '../forms/fields';
import { LineFields, type StubsForm } from './line-fields';

export function StubFields({ form, payroll }: { form: StubsForm; payroll: PayrollPeriod }) {
  const { t } = useWords();
  const { control, formState } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'stubs' });
  const stubs = useWatch({ control, name: 'stubs' });
  return (
    <>
      {fields.map(({ id, doubleHours }, index) => {
        const count = stubs[index]?.lines.length ?? 0;
        return (
          <Section
            key={id}
            title={fields.length > 1 ? t('compare.stubNumber', { number: index + 1 }) : t('compare.fromStub')}
          >
            <SideBySide>
              <HoursField control={control} name={`stubs.${index}.regularHours`} label={t('pay.hours.regular')} />
              <HoursField control={control} name={`stubs.${index}.overtimeHours`} label={t('pay.hours.overtime')} />
            </SideBySide>
            {(payroll.totals.minutes.double > 0 || doubleHours !== '') && (
              <HoursField control={control} name={`stubs.${index}.doubleHours`} label={t('pay.hours.double')} />
            )}
            <TextField control={control} name={`stubs.${index}.gross`} keypad="decimal" label={t('compare.gross')} />
            <Fold
              label={count > 0 ? t('compare.lines', { count }) : t('compare.addLines')}
              inUse={Boolean(formState.errors.stubs?.[index]?.lines)}
            >
              <LineFields form={form} stub={index} period={payroll.period} />
              {index === fields.length - 1 && (
                <Button kind="quiet" icon="add" label={t('compare.addStub')} onPress={() => append(BLANK_STUB)} />
              )}
            </Fold>
            {fields.length > 1 && (
              <Button
                kind="danger"
                label={t('compare.removeStub', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )}
          </Section>
        );
      })}
    </>
  );
}
