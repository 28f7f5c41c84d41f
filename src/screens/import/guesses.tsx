import { ANSWERS, MEANINGS, type Question, type Reading } from '../../files/timesheet/reading';
import { fieldsFor } from '../../forms/fields';
import { Button } from '../../ui/button';
import { Choice } from '../../ui/choice';
import { Fold } from '../../ui/fold';
import { Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { useReader, useWords } from '../app/session';
import { optionsOf } from '../forms/fields';
import { ValueRow } from '../forms/value-row';
import { useAsk } from '../parts/ask';
import type { Timesheet } from './use-timesheet';

const LISTED = Object.keys(ANSWERS) as (keyof typeof ANSWERS)[];

/** A question is answered with its control among the guesses. Only the year has none there. */
function OpenQuestion({ question, choose }: { question: Question; choose: Timesheet['choose'] }) {
  const { t } = useWords();
  return (
    <Notice tone="warning" title={t(`timesheet.question.${question.code}`, { text: question.text })}>
      {question.code === 'year' &&
        question.options.map((year) => <Button key={year} label={String(year)} onPress={() => choose({ year })} />)}
    </Notice>
  );
}

/** Each guess and answer that the reading rests on, with the way to change it. */
export function Guesses({ reading, timesheet: { choices, choose } }: { reading: Reading; timesheet: Timesheet }) {
  const reader = useReader();
  const { t, time } = reader.words;
  const ask = useAsk();
  const { question, sheets, people, columns } = reading;
  const answers = { ...choices, dateOrder: reading.dateOrder ?? undefined };
  const startTime = choices.startTime ? time(choices.startTime) : '';

  async function changeColumn(index: number, title: string) {
    const meaning = await ask.choose(
      { title },
      optionsOf(MEANINGS, (each) => t(`timesheet.column.${each}`)),
    );
    if (meaning) choose({ columns: { ...choices.columns, [index]: meaning } });
  }

  return (
    <>
      {question && <OpenQuestion question={question} choose={choose} />}
      {sheets.length > 1 && (
        <Choice
          label={t('import.guess.sheet')}
          options={optionsOf(sheets, String)}
          value={reading.sheet ?? undefined}
          onChange={(sheet) => choose({ sheet, columns: undefined })}
        />
      )}
      {people.length > 1 && (
        <Choice
          label={t('import.guess.person')}
          hint={t('import.onlyYou')}
          options={optionsOf(people, String)}
          value={reading.person ?? undefined}
          onChange={(person) => choose({ person })}
        />
      )}
      {LISTED.filter((code) => answers[code] ?? question?.code === code).map((code) => (
        <Choice
          key={code}
          label={t(`import.guess.${code}`)}
          options={optionsOf([...ANSWERS[code]], (answer) => t(`timesheet.answer.${answer}`))}
          value={answers[code]}
          onChange={(answer) => choose({ [code]: answer })}
        />
      ))}
      {(startTime !== '' || question?.code === 'startTime') && (
        <Rows>
          <ValueRow
            row={{ title: t('editor.startTime'), detail: t('import.estimated'), value: startTime }}
            keypad="figures"
            text={startTime}
            schema={fieldsFor(reader).time}
            onSave={(typed) => choose({ startTime: typed })}
          />
        </Rows>
      )}
      {columns.length > 0 && (
        <Fold
          label={t('import.columns', { count: columns.filter(({ meaning }) => meaning !== 'ignored').length })}
          inUse={question?.code === 'columns' || choices.columns !== undefined}
        >
          <Rows>
            {columns.map(({ header, sample, meaning }, index) => {
              const title = header || t('import.column', { number: index + 1 });
              return (
                <Row
                  key={index}
                  title={title}
                  detail={sample}
                  value={t(`timesheet.column.${meaning}`)}
                  onPress={() => changeColumn(index, title)}
                />
              );
            })}
          </Rows>
        </Fold>
      )}
    </>
  );
}
