import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Device, Sql } from '../../src/device/device';
import type { Upgrade } from '../../src/model/format';
import { compareText } from '../../src/model/lists';
import { forEachCollection, type Records, type Unreadable } from '../../src/model/records';
import { openStore, type Store } from '../../src/store/store';
import { nodeDevice, type NodeDevice } from './node-device';

const devices: NodeDevice[] = [];
afterEach(() => devices.splice(0).forEach((device) => device.discard()));

/** A new phone, which is thrown away after the test. */
export function newDevice(): NodeDevice {
  const device = nodeDevice();
  devices.push(device);
  return device;
}

/** One launch of the app. RxDB allows a process only one open store. */
export async function withStore<Result>(device: Device, work: (store: Store) => Promise<Result>, upgrades?: Upgrade[]) {
  const store = await openStore(device, upgrades);
  return work(store).finally(store.close);
}

export async function deviceHolding(records: Records, unreadable: Unreadable[] = []): Promise<NodeDevice> {
  const device = newDevice();
  await withStore(device, (store) => store.replaceArchive({ records, unreadable }));
  return device;
}

export const archiveOn = (device: Device, upgrades?: Upgrade[]) =>
  withStore(device, (store) => store.readArchive(), upgrades);

/** Changes the database behind the app's back. */
export async function runSql(device: Device, ...statements: string[]): Promise<void> {
  const sql = await device.openSql('records');
  for (const statement of statements) await sql.run(statement);
  await sql.close();
}

/** The same phone, with some calls of each SQLite connection replaced. */
export const withSql = (device: Device, change: (sql: Sql) => Partial<Sql>): Device => ({
  ...device,
  openSql: (name) => device.openSql(name).then((sql) => ({ ...sql, ...change(sql) })),
});

/** The bytes of every file that the app keeps, by path. */
export function filesOn({ folder }: NodeDevice): Map<string, Buffer> {
  const paths = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  const files = paths.filter((path) => statSync(join(folder, path)).isFile());
  return new Map(files.map((path) => [path, readFileSync(join(folder, path))]));
}

export const filesHolding = (device: NodeDevice, content: string | Buffer): string[] =>
  [...filesOn(device)].filter(([, bytes]) => bytes.includes(content)).map(([path]) => path);

export const sortedById = (records: Records) =>
  forEachCollection((name) => [...records[name]].sort((a, b) => compareText(a.id, b.id)));
