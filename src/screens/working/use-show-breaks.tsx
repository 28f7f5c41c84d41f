import type { PricedShift } from '../../pay/job-pay';
import { breakMinutesOf } from '../../pay/paid-time';
import { useDialog } from '../../ui/dialog';
import { Rows } from '../../ui/layout';
import { Row } from '../../ui/row';
import { breaksLabel } from '../../words/names';
import { useWords } from '../app/session';

/** Opens the breaks behind a break total. */
export function useShowBreaks(): (shifts: readonly PricedShift[]) => Promise<unknown> {
  const words = useWords();
  const open = useDialog();
  return (shifts) => {
    const withBreaks = shifts.filter(({ shift }) => shift.breaks.length > 0);
    return open(words.t('pay.breaks'), () => (
      <Rows>
        {withBreaks.length === 0 && <Row title={words.t('working.noBreaks')} />}
        {withBreaks.map(({ shift, time }) => (
          <Row
            key={shift.id}
            title={words.day(shift.start)}
            detail={breaksLabel(shift.breaks, words)}
            value={words.duration(breakMinutesOf(time))}
          />
        ))}
      </Rows>
    ));
  };
}
