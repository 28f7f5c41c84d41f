import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, watch } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { buildSync } from 'esbuild';
import type { Shift } from '../../src/model/shift';
import { nodeDevice } from '../../tests/support/node-device';
import { reopen } from './reopen';
import { saveNumbered } from './saves';

const KILLS = 200;
const LONGEST_LIFE_MS = 150;
const WRITER = 'dist/kill-test/writer.cjs';

/** Kills come after ever longer lives. Few would meet a commit by chance, so every other one then waits for one. */
async function momentOf(kill: number, file: string): Promise<void> {
  await setTimeout((LONGEST_LIFE_MS * kill) / KILLS);
  if (kill % 2 === 1) return;
  const watcher = watch(file);
  await once(watcher, 'change');
  watcher.close();
}

/** Starts a writer, kills it at a moment after its first save, and resolves to the last save that it acknowledged. */
async function killWriter(folder: string, firstSave: number, moment: () => Promise<void>): Promise<number> {
  const writer = spawn(process.execPath, [WRITER, folder, String(firstSave)], { stdio: ['ignore', 'pipe', 'inherit'] });
  let acknowledged = NaN;
  createInterface(writer.stdout)
    .on('line', (line) => (acknowledged = Number(line)))
    .once('line', () => void moment().then(() => writer.kill('SIGKILL')));
  await once(writer, 'close');
  if (writer.signalCode !== 'SIGKILL') throw new Error('The writer stopped before it was killed.');
  return acknowledged;
}

async function main(): Promise<void> {
  // Bundled once, since compiling it at each start would take most of the run.
  const bundling = { bundle: true, platform: 'node', outfile: WRITER } as const;
  buildSync({ ...bundling, entryPoints: ['scripts/kill-test/writer.ts'], external: ['node-sqlite3-wasm'] });

  const device = nodeDevice();
  const file = join(device.folder, 'records.db');
  const expected = new Map<string, Shift>();
  const counts = { saves: 0, unacknowledged: 0, journals: 0, rolledBack: 0 };

  function expectNextSave() {
    const { put, remove } = saveNumbered(++counts.saves);
    for (const id of remove.shifts) expected.delete(id);
    for (const shift of put.shifts) expected.set(shift.id, shift);
  }

  for (let kill = 1; kill <= KILLS; kill++) {
    const acknowledged = await killWriter(device.folder, counts.saves + 1, () => momentOf(kill, file));
    const asKilled = readFileSync(file);
    if (existsSync(`${file}-journal`)) counts.journals++;
    const store = await reopen(device);
    const { records, unreadable } = await store.readArchive().finally(store.close);
    if (!asKilled.equals(readFileSync(file))) counts.rolledBack++;

    const found = new Map(records.shifts.map((shift) => [shift.id, shift]));
    while (counts.saves < acknowledged) expectNextSave();
    // The kill may have fallen between a commit and its acknowledgement.
    if (!isDeepStrictEqual(found, expected)) {
      expectNextSave();
      counts.unacknowledged++;
    }
    if (unreadable.length > 0 || !isDeepStrictEqual(found, expected)) {
      throw new Error(`Kill ${kill} lost or tore a save near number ${acknowledged}. The database is ${file}.`);
    }
  }

  device.discard();
  console.log(`${KILLS} kills, ${counts.saves - counts.unacknowledged} acknowledged saves, none lost or half written.`);
  console.log(`${counts.journals} kills left a journal, and ${counts.rolledBack} a file that had to be rolled back.`);
  console.log(`${counts.unacknowledged} fell between a commit and its acknowledgement, and left that save whole.`);
}

void main();
