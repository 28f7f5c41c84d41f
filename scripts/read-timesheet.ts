import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createInstance } from 'i18next';
import { openFile } from '../src/files/timesheet/open';
import { readTimesheet } from '../src/files/timesheet/read';
import type { Question } from '../src/files/timesheet/reading';
import { addUp } from '../src/model/lists';
import { breakLength } from '../src/model/shift';
import { finish } from '../src/model/steps';
import { dateAt } from '../src/model/zone';
import { timesheet as words } from '../src/words/en/timesheet';

const i18n = createInstance({ lng: 'en', interpolation: { escapeValue: false } });

const say = (sentence: string, values: object): string =>
  i18n.services.interpolator.interpolate(sentence, values, 'en', {});

function optionsOf(question: Question): readonly (string | number)[] {
  switch (question.code) {
    case 'columns':
    case 'startTime':
      return [];
    case 'sheet':
    case 'person':
    case 'year':
      return question.options;
    default:
      return question.options.map((answer) => words.answer[answer]);
  }
}

async function main(file: string | undefined): Promise<void> {
  if (!file) throw new Error('Usage: npm run -s read-timesheet -- FILE');
  await i18n.init();
  const opened = await openFile(readFileSync(resolve(process.env.INIT_CWD ?? '', file)));
  if ('problem' in opened) throw new Error(say(words.problem[opened.problem.code], opened.problem));

  const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const { question, ...reading } = finish(readTimesheet(opened.source, {}, { zone, today: dateAt(new Date(), zone) }));
  if (question) throw new Error([say(words.question[question.code], question), ...optionsOf(question)].join('\n- '));

  const shifts = reading.shifts.map(({ start, end, breaks, role, rate, note, cautions }) => ({
    start,
    end,
    breakMinutes: addUp(breaks, breakLength),
    role,
    rate,
    note,
    ...(cautions.length > 0 && { cautions: cautions.map((caution) => words.caution[caution]) }),
  }));
  const skipped = reading.skipped.map(({ row, reason, text }) => ({ row, reason: words.skipped[reason], text }));
  console.log(JSON.stringify({ shifts, skipped }, null, 2));
}

main(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
