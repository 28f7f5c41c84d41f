import type { Standing } from '../../audit/ledger';
import { Badge } from '../../ui/notice';
import type { Tone } from '../../ui/theme';
import { useWords } from '../app/session';

const TONES: Record<Standing['status'], Tone> = {
  unchecked: 'accent',
  fine: 'good',
  unclear: 'warning',
  open: 'danger',
  asked: 'warning',
  repaid: 'good',
  letGo: 'accent',
};

export const StatusBadge = ({ status }: Pick<Standing, 'status'>) => (
  <Badge tone={TONES[status]} label={useWords().t(`ledger.status.${status}`)} />
);
