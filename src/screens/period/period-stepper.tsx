import { addDays, isWithin, type DateRange, type IsoDate } from '../../model/calendar';
import { Stepper } from '../../ui/stepper';
import { useReader } from '../app/session';

/** `onMove` is given a date in the period that the user wants. */
export function PeriodStepper({ period, onMove }: { period: DateRange; onMove: (date: IsoDate) => void }) {
  const { words, today } = useReader();
  const { t } = words;
  const step = (label: string, date: IsoDate) => ({ label, onPress: () => onMove(date) });
  return (
    <Stepper
      title={words.range(period)}
      detail={t('period.current')}
      previous={step(t('period.previous'), addDays(period.from, -1))}
      next={step(t('period.next'), addDays(period.to, 1))}
      current={isWithin(today, period) ? undefined : step(t('period.toCurrent'), today)}
    />
  );
}
