import type { IsoDate } from '../../model/calendar';
import type { Dated, History } from '../../model/dated';
import { IconButton } from '../../ui/button';
import { Rows, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { useWords } from '../app/session';
import type { Leave } from '../forms/form-page';
import { useAsk } from '../parts/ask';

interface Props<Terms> {
  history: History<Terms>;
  describe: (terms: Dated<Terms>) => string;
  /** Takes back the change of a date. Resolves to whether that was saved. */
  onRemove: (from: IsoDate) => Promise<boolean>;
  leave: Leave;
}

/** Lists dated terms, once they have changed. */
export function TermsHistory<Terms>({ history, describe, onRemove, leave }: Props<Terms>) {
  const ask = useAsk();
  const { t, date } = useWords();
  const changes = history
    .map((terms) => ({ from: terms.from, text: describe(terms) }))
    .filter(({ text }, index, all) => text !== all[index - 1]?.text);
  if (changes.every(({ from }) => from === null)) return null;

  async function remove(from: IsoDate) {
    const sure = await ask.confirm({ title: t('fromWhen.remove', { date: date(from) }) }, t('common.delete'), 'danger');
    if (sure && (await onRemove(from))) leave();
  }

  return (
    <Section title={t('fromWhen.history')}>
      <Rows>
        {changes.reverse().map(({ from, text }) => (
          <Row
            key={from}
            title={text}
            detail={from ? t('fromWhen.since', { date: date(from) }) : t('fromWhen.atFirst')}
            trailing={
              from && (
                <IconButton
                  icon="trash-outline"
                  colour="danger"
                  label={t('fromWhen.remove', { date: date(from) })}
                  onPress={() => remove(from)}
                />
              )
            }
          />
        ))}
      </Rows>
    </Section>
  );
}
