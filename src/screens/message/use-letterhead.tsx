import { useMemo, useState, type ReactNode } from 'react';
import type { Letterhead } from '../../files/message';
import { fieldsFor } from '../../forms/fields';
import { LANGUAGES, MAX_WORKER_NAME_LENGTH } from '../../model/settings';
import { Choice, Toggle } from '../../ui/choice';
import { Rows } from '../../ui/layout';
import { wordsFor } from '../../words/words';
import { useDevice, useReader, useSetup } from '../app/session';
import { useSaveSettings } from '../data/use-save';
import { optionsOf } from '../forms/fields';
import { ValueRow } from '../forms/value-row';

/** The choices that a message and a statement share, and the controls for them. */
export function useLetterhead(): { letterhead: Letterhead; controls: ReactNode } {
  const reader = useReader();
  const { t } = reader.words;
  const device = useDevice();
  const { workerName } = useSetup().settings;
  const saveSettings = useSaveSettings();
  const [language, setLanguage] = useState(reader.words.language);
  const [withNotes, setWithNotes] = useState(false);
  const words = useMemo(() => wordsFor(language, device.locale()), [language, device]);

  const controls = (
    <>
      <Rows>
        <ValueRow
          row={{ title: t('message.name'), detail: workerName || t('common.optional') }}
          text={workerName}
          schema={() => fieldsFor(reader).text(MAX_WORKER_NAME_LENGTH)}
          onSave={(name) => saveSettings({ workerName: name })}
        />
      </Rows>
      <Choice
        label={t('message.language')}
        options={optionsOf(LANGUAGES, (each) => t(`language.${each}`))}
        value={language}
        onChange={setLanguage}
      />
      <Toggle label={t('message.withNotes')} value={withNotes} onChange={setWithNotes} />
    </>
  );
  return { letterhead: { words, today: reader.today, workerName, withNotes }, controls };
}
