import type { Question } from '../../audit/finding';
import { ANSWERS, type Answer } from '../../model/answers';
import type { DateRange } from '../../model/calendar';
import { changeTerms } from '../../model/dated';
import type { Job } from '../../model/job';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { questionSentence } from '../../words/findings';
import { useRoutes } from '../app/routes';
import { useWords } from '../app/session';
import { useSave } from '../data/use-save';

interface Props {
  question: Question;
  job: Job;
  onAnswer: (code: Question['code'], answer: Answer) => void;
  onMove: (period: DateRange) => void;
}

/** The audit never adopts a setting because it fits the stub. It asks, and a yes applies it. */
export function OpenQuestion({ question, job, onAnswer, onMove }: Props) {
  const words = useWords();
  const { t } = words;
  const routes = useRoutes();
  const save = useSave();

  async function answer(given: Answer) {
    if (given === 'yes' && question.code === 'period') onMove(question.period);
    else if (given === 'yes' && question.code === 'workweek') {
      const terms = changeTerms(job.terms, { workweekStart: question.start }, null);
      await save({ put: { jobs: [{ ...job, terms }] } }, { done: t('audit.workweekSet') });
    } else onAnswer(question.code, given);
  }

  const isRules = question.code === 'rules';
  return (
    <Notice tone="warning" title={questionSentence(question, words)}>
      {isRules && <Button label={t('audit.chooseRules')} onPress={() => routes.navigate('RuleSet')} />}
      {ANSWERS.filter((each) => !isRules || each === 'notSure').map((each) => (
        <Button key={each} grow label={t(`common.${each}`)} onPress={() => answer(each)} />
      ))}
    </Notice>
  );
}
