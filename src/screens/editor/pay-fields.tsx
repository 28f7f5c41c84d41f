import { useWatch } from 'react-hook-form';
import { inheritedPay } from '../../forms/shift-form';
import { clockTexts } from '../../forms/shift-text';
import { termsOn } from '../../model/dated';
import { differentialTermsAt } from '../../model/differential';
import type { Id } from '../../model/fields';
import { activeRoles, jobOf, ofJob, roleOf } from '../../model/setup';
import type { Shift } from '../../model/shift';
import { RULE_SETS } from '../../pay/rule-sets';
import { Choice, Toggle } from '../../ui/choice';
import { Section } from '../../ui/layout';
import { differentialLabel, roleLabel } from '../../words/names';
import { readDate } from '../../words/read-date';
import { useReader, useSetup, useStore } from '../app/session';
import { ChoiceField, optionsOf, TextField, ToggleField } from '../forms/fields';
import { EDITED } from '../forms/use-text-form';
import { lastShiftIn } from './last-shift';
import type { ShiftTextForm } from './time-fields';

const MODES = ['automatic', 'on', 'off'] as const;
type Mode = (typeof MODES)[number];

interface Props {
  form: ShiftTextForm;
  saved: Shift | undefined;
  /** Whether the times are only a suggestion, which may follow the role. */
  startsBlank: boolean;
}

/** The role, the rate, and what the role's job adds to them. */
export function PayFields({ form: { control, setValue, getFieldState }, saved, startsBlank }: Props) {
  const { words, today } = useReader();
  const { t } = words;
  const setup = useSetup();
  const store = useStore();
  const [dateText, roleId, rate, on, off] = useWatch({
    control,
    name: ['date', 'roleId', 'rate', 'differentialsOn', 'differentialsOff'],
  });
  const date = readDate(dateText, words.dateOrder, today) ?? today;
  const role = roleOf(setup, { roleId });
  const job = role ? jobOf(setup, role) : setup.job;
  const active = activeRoles(setup);
  const offered = setup.roles.filter((each) => active.includes(each) || each === role || each.id === saved?.roleId);
  const inherited = words.typedNumber(role ? inheritedPay(role, date, saved).rate : null);

  async function chooseRole(chosen: Id) {
    setValue('roleId', chosen, EDITED);
    setValue('rate', null, EDITED);
    const last = startsBlank ? await lastShiftIn(chosen, store, today) : undefined;
    if (!last || getFieldState('start').isTouched || getFieldState('end').isTouched) return;
    const { start, end } = clockTexts(last, words);
    setValue('start', start);
    setValue('end', end);
  }

  function setMode(id: Id, mode: Mode) {
    const listed = (ids: Id[], wanted: boolean) => [...ids.filter((other) => other !== id), ...(wanted ? [id] : [])];
    setValue('differentialsOn', listed(on, mode === 'on'), EDITED);
    setValue('differentialsOff', listed(off, mode === 'off'), EDITED);
  }

  const modes = optionsOf(MODES, (mode) => t(`editor.mode.${mode}`));
  const differentials = ofJob(setup.differentials, job).flatMap((differential) => {
    const { id, name } = differential;
    const terms = differentialTermsAt(differential, date);
    if (!terms) return [];
    const shown = { label: name, hint: differentialLabel(terms, words) };
    const mode: Mode = on.includes(id) ? 'on' : off.includes(id) ? 'off' : 'automatic';
    return terms.manualOnly ? (
      <Toggle
        key={id}
        {...shown}
        value={mode === 'on'}
        onChange={(ticked) => setMode(id, ticked ? 'on' : 'automatic')}
      />
    ) : (
      <Choice key={id} {...shown} options={modes} value={mode} onChange={(chosen) => setMode(id, chosen)} />
    );
  });

  return (
    <>
      <ChoiceField
        control={control}
        name="roleId"
        label={t('role.role')}
        options={offered.map((each) => ({ value: each.id, label: roleLabel(each, setup, words), swatch: each.colour }))}
        onChange={chooseRole}
      />
      <TextField
        control={control}
        name="rate"
        keypad="decimal"
        label={t('editor.rate')}
        hint={t('editor.rateHint')}
        value={rate ?? inherited}
        placeholder={inherited}
      />
      {differentials.length > 0 && <Section title={t('differential.many')}>{differentials}</Section>}
      {RULE_SETS[termsOn(job.terms, date).ruleSet].mealPremium && (
        <ToggleField
          control={control}
          name="mealDenied"
          label={t('editor.mealDenied')}
          hint={t('editor.mealDeniedHint')}
        />
      )}
    </>
  );
}
