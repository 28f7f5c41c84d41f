import { activeRoles } from '../../model/setup';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { useRoutes } from '../app/routes';
import { useSetup, useWords } from '../app/session';
import { ClockIn } from '../clock/clock-in';
import { RunningClock } from '../clock/running-clock';
import { useAll } from '../data/use-live';
import { likelyRole, useRecentShifts } from './use-recent-shifts';
import { UsualShifts } from './usual-shifts';

/** The ways to log that need no form. */
export function QuickLog() {
  const { t } = useWords();
  const routes = useRoutes();
  const roles = activeRoles(useSetup());
  const recent = useRecentShifts();
  const clocks = useAll('clocks');
  if (!recent || !clocks) return null;
  const [clock] = clocks;
  const role = likelyRole(recent, roles);
  return (
    <>
      {clock ? <RunningClock clock={clock} /> : role && <ClockIn likely={role} />}
      <UsualShifts recent={recent} />
      {role && (
        <Inline>
          {recent.length > 0 && (
            <Button grow icon="repeat" label={t('repeat.title')} onPress={() => routes.navigate('Repeat')} />
          )}
          <Button
            grow
            icon="cash-outline"
            label={t('otherPay.title')}
            onPress={() => routes.navigate('OtherPayEditor', {})}
          />
        </Inline>
      )}
    </>
  );
}
