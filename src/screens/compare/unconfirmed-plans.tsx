import { awaitsConfirming } from '../../logging/plans';
import type { PricedShift } from '../../pay/job-pay';
import { Rows } from '../../ui/layout';
import { Row } from '../../ui/row';
import { useStamper, useWords } from '../app/session';
import { ShiftRow } from '../shifts/entry-rows';

export function UnconfirmedPlans({ planned }: { planned: PricedShift[] }) {
  const { t } = useWords();
  const { now } = useStamper();
  if (planned.length === 0) return null;
  return (
    <Rows>
      <Row
        tone="warning"
        icon="help-circle"
        title={t('compare.plannedTitle', { count: planned.length })}
        detail={t('compare.planned')}
      />
      {planned
        .filter(({ shift }) => awaitsConfirming(shift, now))
        .map((priced) => (
          <ShiftRow key={priced.shift.id} priced={priced} />
        ))}
    </Rows>
  );
}
