import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { Text } from '../../ui/text';
import { useWords } from '../app/session';

interface Question {
  title: string;
  /** Its paragraphs. */
  text?: string | string[];
  content?: ReactNode;
  cancel?: string;
}

interface Answer<Value> extends Pick<ButtonProps, 'label' | 'kind'> {
  value: Value;
}

/** Questions in a dialog. Backing out of one resolves to nothing. */
export function useAsk() {
  const open = useDialog();
  const { t } = useWords();

  const choose = <Value,>({ title, text = [], content, cancel }: Question, answers: Answer<Value>[]) =>
    open<Value>(title, (close) => (
      <>
        {[text].flat().map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
        {content}
        {answers.map(({ value, ...button }) => (
          <Button key={button.label} onPress={() => close(value)} {...button} />
        ))}
        <Button
          kind={answers.length > 0 ? 'quiet' : 'primary'}
          label={cancel ?? t('common.cancel')}
          onPress={() => close()}
        />
      </>
    ));

  return {
    choose,
    confirm: async (question: Question, label: string, kind: ButtonProps['kind'] = 'primary') =>
      (await choose(question, [{ value: true, label, kind }])) ?? false,
    tell: (title: string, text: string) => choose<never>({ title, text, cancel: t('common.ok') }, []),
  };
}
