import { readProposal } from '../../forms/proposal-form';
import { earned, type Log } from '../../model/log';
import { asShown } from '../../model/money';
import { logOf, ofJob } from '../../model/setup';
import { price } from '../../pay/price';
import { withProposal, type Proposal } from '../../pay/rate-model';
import { datedWithin, totalsOf } from '../../pay/totals';
import { Card, Headline, Section } from '../../ui/layout';
import { Stat, Stats } from '../../ui/stat';
import { useReader, useSetup } from '../app/session';
import { ChoiceField, optionsOf, TextField } from '../forms/fields';
import { useText, useTextForm } from '../forms/use-text-form';
import { PeriodStepper } from '../period/period-stepper';
import { usePeriod } from '../period/use-period';
import { useShowWorking } from '../working/use-show-working';

const NO_PROPOSAL: Proposal = { kind: 'amount', value: '', roleId: null };

export function RateModel() {
  const reader = useReader();
  const { words } = reader;
  const { t } = words;
  const setup = useSetup();
  const { job } = setup;
  const showWorking = useShowWorking(job);
  const { loaded, moveTo } = usePeriod();
  const { control } = useTextForm(NO_PROPOSAL, (typed) => readProposal(typed, reader));
  const text = useText(control);
  if (!loaded) return null;

  const { value: proposal, errors } = readProposal(text, reader);
  const roles = ofJob(setup.roles, job);
  const log = earned(logOf(job, setup, loaded.entries));
  const figure = (label: string, priced: Log) => {
    const lines = datedWithin(price(priced), loaded.range);
    const gross = asShown(totalsOf(lines).gross, job.currency);
    return {
      gross,
      stat: { label, value: words.money(gross, job.currency), onPress: () => showWorking(label, lines) },
    };
  };
  const current = figure(t('rateModel.current'), log);
  const modelled = proposal && figure(t('rateModel.modelled'), withProposal(log, proposal));

  return (
    <Section title={t('rateModel.title')}>
      <Card>
        <ChoiceField
          control={control}
          name="kind"
          hideLabel
          label={t('rateModel.kind')}
          options={optionsOf(['amount', 'percent'], (kind) => t(`rateModel.as.${kind}`))}
        />
        <TextField
          control={control}
          name="value"
          keypad="decimal"
          label={t(`rateModel.value.${text.kind}`)}
          hint={t('rateModel.nothingSaved')}
          error={text.value ? errors?.value : undefined}
        />
        <ChoiceField
          control={control}
          name="roleId"
          label={t('rateModel.scope')}
          options={[
            { value: null, label: t('rateModel.allRoles') },
            ...roles.map(({ id, name, colour }) => ({ value: id, label: name, swatch: colour })),
          ]}
        />
      </Card>
      <PeriodStepper period={loaded.range} onMove={moveTo} />
      <Headline>
        <Stat
          lead="title"
          label={t('common.difference')}
          value={modelled ? words.difference(modelled.gross.sub(current.gross), job.currency) : undefined}
        />
        <Stats>
          <Stat {...current.stat} />
          <Stat label={t('rateModel.modelled')} {...modelled?.stat} />
        </Stats>
      </Headline>
    </Section>
  );
}
