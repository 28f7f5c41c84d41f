import { writeSync } from 'node:fs';
import { openStore } from '../../src/store/store';
import { nodeDevice } from '../../tests/support/node-device';
import { saveNumbered } from './saves';

/** Saves until it is killed, and prints each save's number once the store has acknowledged it. */
async function writeForever(folder: string | undefined, first: number): Promise<never> {
  const store = await openStore(nodeDevice(folder));
  for (let number = first; ; number++) {
    await store.apply(saveNumbered(number));
    writeSync(process.stdout.fd, `${number}\n`);
  }
}

void writeForever(process.argv[2], Number(process.argv[3]));
