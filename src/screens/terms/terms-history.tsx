import type { Dated, History } from '../../model/dated';
import { Rows, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { useWords } from '../app/session';

/** Lists dated terms, once they have changed. */
export function TermsHistory<Terms>({
  history,
  describe,
}: {
  history: History<Terms>;
  describe: (terms: Dated<Terms>) => string;
}) {
  const { t, date } = useWords();
  const changes = history
    .map((terms) => ({ from: terms.from, text: describe(terms) }))
    .filter(({ text }, index, all) => text !== all[index - 1]?.text);
  if (changes.every(({ from }) => from === null)) return null;
  return (
    <Section title={t('fromWhen.history')}>
      <Rows>
        {changes.reverse().map(({ from, text }) => (
          <Row
            key={from}
            title={text}
            detail={from ? t('fromWhen.since', { date: date(from) }) : t('fromWhen.atFirst')}
          />
        ))}
      </Rows>
    </Section>
  );
}
