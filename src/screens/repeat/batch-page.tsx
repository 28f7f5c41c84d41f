import { useState, type ReactNode } from 'react';
import { batchOf, type Placement } from '../../logging/repeat';
import { oneDay, rangeOver, widened } from '../../model/range';
import { isPlanned } from '../../model/shift';
import { Toggle } from '../../ui/choice';
import { Inline, Section } from '../../ui/layout';
import { Badge, Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { dotted, roleName, spanLabel } from '../../words/names';
import { useDevice, useReader, useSetup, useStamper } from '../app/session';
import { useWithin } from '../data/use-live';
import { useSave } from '../data/use-save';
import { useMayChange } from '../editor/use-checked-periods';
import { FinishButton, useLeave } from '../forms/form-page';
import { LongList } from '../parts/long-list';
import { Page } from '../parts/page';

/** Previews the copies that its children choose, and saves them as one batch. */
export function BatchPage({ placements, children }: { placements: Placement[]; children: ReactNode }) {
  const { words, today } = useReader();
  const { t } = words;
  const setup = useSetup();
  const stamper = useStamper();
  const save = useSave();
  const mayChange = useMayChange();
  const leave = useLeave(false);
  const { zone } = useDevice().locale();
  const [skipOverlaps, setSkipOverlaps] = useState(true);
  const saved = useWithin('shifts', widened(rangeOver(placements.map(({ date }) => date)) ?? oneDay(today), 2));

  const { copies, unclear } = batchOf(placements, saved ?? [], zone, stamper);
  const overlapping = copies.filter(({ overlaps }) => overlaps);
  const shifts = copies.filter(({ overlaps }) => !(overlaps && skipOverlaps)).map(({ shift }) => shift);
  const count = shifts.length;
  const add = async () =>
    (await mayChange(shifts)) && save({ put: { shifts } }, { done: t('repeat.added', { count }) });

  return (
    <Page
      modal
      title={t('repeat.title')}
      footer={
        <FinishButton label={t('repeat.add', { count })} disabled={count === 0 || !saved} finish={add} leave={leave} />
      }
    >
      {children}
      {unclear.length > 0 && (
        <Notice tone="warning" text={t('repeat.unclear', { dates: unclear.map(words.day).join('; ') })} />
      )}
      {overlapping.length > 0 && (
        <Toggle
          label={t('repeat.skip', { count: overlapping.length })}
          hint={overlapping.map(({ shift }) => words.day(shift.start)).join('; ')}
          value={skipOverlaps}
          onChange={setSkipOverlaps}
        />
      )}
      {copies.length > 0 && (
        <Section title={t('common.preview')}>
          <LongList items={copies}>
            {({ shift, overlaps }, index) => (
              <Row
                key={index}
                title={words.dayAndYear(shift.start)}
                detail={dotted(spanLabel(shift, words), roleName(setup, shift, words))}
              >
                {(overlaps || isPlanned(shift)) && (
                  <Inline gap="xs">
                    {isPlanned(shift) && <Badge tone="accent" icon="calendar-outline" label={t('shifts.planned')} />}
                    {overlaps && <Badge tone="warning" label={t('shifts.flag.overlap')} />}
                  </Inline>
                )}
              </Row>
            )}
          </LongList>
        </Section>
      )}
    </Page>
  );
}
