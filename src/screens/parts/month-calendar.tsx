import { useState } from 'react';
import {
  addDays,
  datesIn,
  isWithin,
  monthOf,
  partsOf,
  WEEKDAYS,
  type DateRange,
  type IsoDate,
} from '../../model/calendar';
import { piecesOf, wholeWeeks } from '../../model/range';
import { Rows } from '../../ui/layout';
import { MonthGrid, type GridDay } from '../../ui/month-grid';
import { Stepper } from '../../ui/stepper';
import { useReader } from '../app/session';

interface Props {
  month: DateRange;
  onMonth: (month: DateRange) => void;
  selected: readonly IsoDate[];
  onPick: (date: IsoDate) => void;
  marksOn?: (date: IsoDate) => Partial<GridDay>;
}

/** A month, with weeks from Monday. */
export function MonthCalendar({ month, onMonth, selected, onPick, marksOn }: Props) {
  const { words, today } = useReader();
  const { t } = words;
  const cell = (date: IsoDate): GridDay => ({
    number: partsOf(date).day,
    label: words.longDate(date),
    selected: selected.includes(date),
    today: date === today,
    onPress: () => onPick(date),
    ...marksOn?.(date),
  });
  const step = (label: string, date: IsoDate) => ({ label, onPress: () => onMonth(monthOf(date)) });
  return (
    <Rows>
      <Stepper
        title={words.month(month.from)}
        previous={step(t('calendar.previous'), addDays(month.from, -1))}
        next={step(t('calendar.next'), addDays(month.to, 1))}
      />
      <MonthGrid
        weekdays={WEEKDAYS.map((weekday) => words.weekday(weekday, 'narrow'))}
        weeks={piecesOf(wholeWeeks(month), 7).map((week) =>
          datesIn(week).map((date) => (isWithin(date, month) ? cell(date) : null)),
        )}
      />
    </Rows>
  );
}

/** A calendar that keeps its own place, starting at the first selected date. */
export function DatePicker(props: Pick<Props, 'selected' | 'onPick'>) {
  const { today } = useReader();
  const [month, setMonth] = useState(monthOf(props.selected[0] ?? today));
  return <MonthCalendar month={month} onMonth={setMonth} {...props} />;
}
