import { str as crc32 } from 'crc-32';
import type { Timestamp } from '../../model/fields';
import { formatAfter, UPGRADES } from '../../model/format';
import { addUp, chunksOf } from '../../model/lists';
import { COLLECTIONS, type Archive } from '../../model/records';
import type { Steps } from '../../model/steps';

export const APP_NAME = 'shift-pay-audit';
export const OPENING = `{"app":"${APP_NAME}"`;
export const RECORDS_A_STEP = 250;

/** Adds some records' JSON to a running CRC-32. */
export const checksumWith = (checksum: number, texts: readonly string[]): number =>
  crc32(texts.join(''), checksum) >>> 0;

/** Everything as one JSON text, a record to a line. */
export function* writeBackup({ records, unreadable }: Archive, madeAt: Timestamp): Steps<string> {
  const total = addUp(COLLECTIONS, (name) => records[name].length) + unreadable.length;
  let written = 0;
  let checksum = 0;

  function* listOf(items: readonly object[]): Steps<string> {
    const lines = [];
    for (const chunk of chunksOf(items, RECORDS_A_STEP)) {
      const texts = chunk.map((item) => JSON.stringify(item));
      checksum = checksumWith(checksum, texts);
      lines.push(...texts.map((text) => `\n${text}`));
      yield (written += chunk.length) / total;
    }
    return `[${lines.join()}]`;
  }

  const lists = [];
  for (const name of COLLECTIONS) lists.push(`\n"${name}":${yield* listOf(records[name])}`);
  const damaged = yield* listOf(unreadable);
  const head = `${OPENING},"format":${formatAfter(UPGRADES)},"madeAt":"${madeAt}","checksum":${checksum}`;
  return `${head},\n"records":{${lists.join()}},\n"unreadable":${damaged}}\n`;
}
