import { StyleSheet, View } from 'react-native';
import type { ComparedShift, Difference } from '../../audit/timecard';
import { withChange } from '../../audit/timecard-pairs';
import { shiftIn } from '../../logging/copy';
import { timesProblem } from '../../logging/times';
import type { Log } from '../../model/log';
import { ofJob } from '../../model/setup';
import type { ShiftTimes } from '../../model/shift';
import { Button, IconButton } from '../../ui/button';
import { Fill, Inline, Rows } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Small, Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { differenceSentence } from '../../words/findings';
import { breaksLabel, shiftLabel, spanLabel } from '../../words/names';
import { useSetup, useStamper, useWords } from '../app/session';
import { useSave } from '../data/use-save';
import { CheckedNotice } from '../editor/checked-notice';
import { useSaveShift } from '../editor/use-save-shift';
import { SideBySide } from '../forms/field-groups';
import { useAsk } from '../parts/ask';
import { likelyRole } from '../shifts/use-recent-shifts';

function Side({ title, times }: { title: string; times: ShiftTimes | null }) {
  const words = useWords();
  return (
    <View accessible>
      <Small>{title}</Small>
      <Text kind="label">{times ? spanLabel(times, words) : words.t('timecard.missing')}</Text>
      {times && times.breaks.length > 0 && (
        <Small>{words.t('shifts.break', { breaks: breaksLabel(times.breaks, words) })}</Small>
      )}
    </View>
  );
}

/** One shift in both records, and each difference between them. */
export function PairCard({ pair, log, onEdit }: { pair: ComparedShift; log: Log; onEdit: () => unknown }) {
  const words = useWords();
  const { t } = words;
  const { roles } = useSetup();
  const stamper = useStamper();
  const ask = useAsk();
  const save = useSave();
  const saveShift = useSaveShift();
  const done = t('timecard.accepted');

  async function accept(difference: Difference) {
    const { shift: saved, entry } = pair;
    if (!saved) {
      const role = likelyRole(log.shifts, ofJob(roles, log.job));
      return role && saveShift({ ...shiftIn(role, entry, stamper), origin: 'imported' }, { done });
    }
    const [changed] = withChange([saved], pair, difference);
    if (!changed) {
      const sure = await ask.confirm(
        { title: t('editor.deleteTitle'), text: shiftLabel(saved, words), content: <CheckedNotice shift={saved} /> },
        t('common.delete'),
        'danger',
      );
      return sure && save({ remove: { shifts: [saved.id] } }, { done: t('editor.deleted') });
    }
    const problem = timesProblem(changed);
    return problem
      ? ask.tell(t('timecard.accept'), t(`editor.problem.${problem.code}`))
      : saveShift({ ...changed, updatedAt: stamper.now }, { saved, done });
  }

  return (
    <Rows>
      <Inline gap="xs" style={styles.sides}>
        <Fill>
          <SideBySide atLeast={125}>
            <Side title={t('timecard.log')} times={pair.shift} />
            <Side title={t('timecard.employer')} times={pair.entry} />
          </SideBySide>
        </Fill>
        <IconButton icon="create-outline" label={t('timecard.edit')} onPress={onEdit} />
      </Inline>
      {pair.differences.map((difference) => (
        <Row
          key={difference.kind}
          tone={difference.minutes > 0 ? 'warning' : 'accent'}
          title={differenceSentence(pair, difference, words)}
          value={words.difference(difference.worth.neg(), log.job.currency)}
        >
          <Inline>
            <Button label={t('timecard.accept')} onPress={() => accept(difference)} />
          </Inline>
        </Row>
      ))}
    </Rows>
  );
}

const styles = StyleSheet.create({ sides: { paddingVertical: space.m, paddingLeft: space.l } });
