import { useCallback, useState } from 'react';
import type { Choices } from '../../files/timesheet/reading';
import { MAX_MEGABYTES, MEGABYTE, type Opened } from '../../files/timesheet/source';
import type { OnProgress } from '../../model/steps';
import { useDevice, useReader } from '../app/session';
import { runSteps } from '../data/run-steps';
import { useReport, useTask } from '../data/use-work';
import { usePickFile } from '../parts/use-pick-file';

export type Timesheet = ReturnType<typeof useTimesheet>;

/** A file or pasted rows, read again whenever the user changes a guess. The reader's code loads at its first use. */
export function useTimesheet() {
  const { today } = useReader();
  const { zone } = useDevice().locale();
  const pickFile = usePickFile();
  const opening = useTask();
  const [file, setFile] = useState<{ name: string } & Opened>();
  const [choices, setChoices] = useState<Choices>({});
  const source = file && 'source' in file ? file.source : undefined;

  const read = useCallback(
    async (onProgress: OnProgress) => {
      if (!source) return undefined;
      const { readTimesheet } = await import('../../files/timesheet/read');
      return runSteps(readTimesheet(source, choices, { zone, today }), onProgress);
    },
    [source, choices, zone, today],
  );
  const { result: reading, percent } = useReport(read);

  async function open(name: string, content: Uint8Array | string | null) {
    const opened = await opening.run(async (onProgress): Promise<Opened> => {
      if (content === null) return { problem: { code: 'tooLarge', limit: MAX_MEGABYTES } };
      const { openFile, openText } = await import('../../files/timesheet/open');
      const result = typeof content === 'string' ? openText(content) : await openFile(content);
      onProgress(1);
      return result;
    });
    setChoices({});
    setFile(opened && { name, ...opened });
  }

  function close() {
    opening.cancel();
    setFile(undefined);
  }

  return {
    fileName: file?.name ?? '',
    problem: file && 'problem' in file ? file.problem : undefined,
    isOpen: source !== undefined,
    percent: opening.percent ?? (source && !reading ? percent : undefined),
    reading,
    choices,
    choose: (change: Choices) => setChoices({ ...choices, ...change }),
    paste: (text: string) => open('', text),
    async pick() {
      const picked = await pickFile(MAX_MEGABYTES * MEGABYTE);
      if (picked) await open(picked.name, picked.bytes);
    },
    close,
  };
}
