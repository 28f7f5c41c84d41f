import type { Reading, ReadShift } from '../../files/timesheet/reading';
import { Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { dotted, shiftLabel } from '../../words/names';
import { useWords } from '../app/session';
import { LongList } from '../parts/long-list';

/** Shifts that were read, each with something to say about it. */
export function RemarkedRows({
  title,
  shifts,
  remarkOn,
}: {
  title: string;
  shifts: readonly ReadShift[];
  remarkOn: (shift: ReadShift) => string;
}) {
  const words = useWords();
  if (shifts.length === 0) return null;
  return (
    <Section title={title}>
      <LongList items={shifts} atFirst={5}>
        {(shift, index) => (
          <Row
            key={index}
            title={dotted(words.t('import.row', { number: shift.row }), shiftLabel(shift, words))}
            detail={remarkOn(shift)}
          />
        )}
      </LongList>
    </Section>
  );
}

/** Every row that was not read, with the reason, and every one that was read with a doubt. */
export function SkippedRows({ reading: { skipped, shifts } }: { reading: Reading }) {
  const { t } = useWords();
  const doubtful = shifts.filter(({ cautions }) => cautions.length > 0);
  return (
    <>
      {skipped.length > 0 && (
        <Section title={t('import.skipped', { count: skipped.length })}>
          <LongList items={skipped}>
            {({ row, reason, text }, index) => (
              <Row
                key={index}
                title={t(`timesheet.skipped.${reason}`)}
                detail={dotted(t('import.row', { number: row }), text)}
              />
            )}
          </LongList>
        </Section>
      )}
      <RemarkedRows
        title={t('import.check')}
        shifts={doubtful}
        remarkOn={({ cautions }) => cautions.map((caution) => t(`timesheet.caution.${caution}`)).join(' ')}
      />
    </>
  );
}
