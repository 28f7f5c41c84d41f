import type { Job } from '../../model/job';
import { roleOf } from '../../model/setup';
import type { PayLine } from '../../pay/line';
import { byRole } from '../../pay/period';
import { totalsOf } from '../../pay/totals';
import { Bar } from '../../ui/bar';
import { Rows, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { useColours } from '../../ui/theme';
import { roleName } from '../../words/names';
import { useSetup, useWords } from '../app/session';
import { RoundingRow } from '../working/rounding-row';
import { useShowWorking } from '../working/use-show-working';

export function RoleChart({ lines, job }: { lines: readonly PayLine[]; job: Job }) {
  const words = useWords();
  const setup = useSetup();
  const { outline } = useColours();
  const showWorking = useShowWorking(job);
  const shares = [...byRole(lines)]
    .map(([roleId, own]) => ({ roleId, own, ...totalsOf(own) }))
    .sort((a, b) => b.gross.compare(a.gross));
  const [largest] = shares;
  if (!largest) return null;

  return (
    <Section title={words.t('period.byRole')}>
      <Rows>
        {shares.map((share) => {
          const title = share.roleId ? roleName(setup, share, words) : words.t('period.noRole');
          return (
            <Row
              key={share.roleId}
              title={title}
              detail={share.roleId ? words.hours(share.netMinutes) : undefined}
              value={words.amount(share.gross, job.currency)}
              onPress={() => showWorking(title, share.own)}
            >
              <Bar
                value={share.gross.round(2).valueOf()}
                max={largest.gross.round(2).valueOf()}
                colour={roleOf(setup, share)?.colour ?? outline}
              />
            </Row>
          );
        })}
        <RoundingRow amounts={shares.map(({ gross }) => gross)} currency={job.currency} />
      </Rows>
    </Section>
  );
}
