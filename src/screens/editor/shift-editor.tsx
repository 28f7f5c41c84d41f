import { useState } from 'react';
import { blankShiftText, clockTexts, shiftText, timesText } from '../../forms/shift-text';
import type { ShiftText } from '../../model/draft';
import { activeRoles } from '../../model/setup';
import type { ScreenProps } from '../app/routes';
import { useDevice, useReader, useSetup } from '../app/session';
import { useAll } from '../data/use-live';
import { likelyRole, useRecentShifts } from '../shifts/use-recent-shifts';
import { ShiftForm } from './shift-form';

/** Works out what the editor starts with. */
export function ShiftEditor({ route }: ScreenProps<'ShiftEditor'>) {
  const { saved, clock, copy, date } = route.params;
  const { words, today } = useReader();
  const setup = useSetup();
  const { newId } = useDevice();
  const [id] = useState(() => saved?.id ?? newId());
  const drafts = useAll('drafts');
  const recent = useRecentShifts();
  if (!drafts || !recent) return null;

  function startingText(): ShiftText {
    if (saved) return shiftText(saved, words);
    if (clock) {
      const running = clock.onBreakSince ? [{ start: clock.onBreakSince, end: clock.onBreakSince }] : [];
      const text = timesText(
        { ...clock, end: clock.start, breaks: [...clock.breaks, ...running] },
        clock.roleId,
        words,
      );
      return {
        ...text,
        end: '',
        breaks: text.breaks.map((pause, index) => (clock.breaks[index] ? pause : { ...pause, end: '' })),
      };
    }
    const roleId = likelyRole(recent ?? [], activeRoles(setup))?.id ?? '';
    const last = recent?.find((shift) => shift.roleId === roleId);
    return copy ?? { ...blankShiftText(date ?? today, roleId, words), ...clockTexts(last, words) };
  }

  // "+" picks up the draft that it left. A copy or a chosen date is a fresh start, and gets a draft of its own.
  const draftId = route.params.draftId ?? clock?.id ?? ((saved ?? copy ?? date) ? id : 'new');
  const draft = drafts.find((each) => each.id === draftId);
  return (
    <ShiftForm
      id={id}
      saved={saved}
      clock={clock}
      draftId={draftId}
      resumed={Boolean(draft)}
      initial={draft?.text ?? startingText()}
    />
  );
}
