import { useState } from 'react';
import type { ScreenProps } from '../app/routes';
import { CompareForm } from './compare-form';
import { usePayrollPeriod } from './use-payroll-period';

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  // The audit may find that the stub is another period's, and the form then moves there with its text.
  const [period, setPeriod] = useState(route.params.period);
  const loaded = usePayrollPeriod(period);
  return loaded && <CompareForm {...loaded} onMove={setPeriod} />;
}
