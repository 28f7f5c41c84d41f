import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { readLocale } from '../phone/locale';
import { openSqlite } from '../phone/sqlite';
import type { Device } from '../src/device/device';

function download(name: string, type: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return Promise.resolve();
}

function print(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { id: 'printed', hidden: true, srcdoc: html });
  document.getElementById(frame.id)?.remove();
  document.body.append(frame);
  return new Promise((resolve) => (frame.onload = () => resolve(frame.contentWindow?.print())));
}

/** The phone's own SQLite, locale and picker, with a download for the share sheet and the browser's print for a PDF. */
export function browserDevice(profile: string): Device {
  // A browser's database cannot be renamed, so one is set aside by moving on to the next number.
  const counter = `${profile}-set-aside`;
  const setAside = () => Number(localStorage.getItem(counter));
  const records = (number: number) => `${profile}-records-${number}.db`;
  const copies = `${profile}-copies.db`;

  return {
    openSql: (name) => openSqlite(name === 'records' ? records(setAside()) : copies),
    setDatabaseAside() {
      const before = setAside();
      localStorage.setItem(counter, String(before + 1));
      return Promise.resolve(async () => {
        await deleteDatabaseAsync(records(before + 1));
        localStorage.setItem(counter, String(before));
      });
    },
    async deleteOtherFiles() {
      document.getElementById('printed')?.remove();
      for (const name of [copies, ...Array.from({ length: setAside() }, (_, number) => records(number))]) {
        await deleteDatabaseAsync(name);
      }
    },
    now: () => new Date(),
    newId: randomUUID,
    locale: readLocale,
    shareFile: ({ name, mimeType, text }) => download(name, mimeType, text),
    shareText: (text) => download('message.txt', 'text/plain', text).then(() => true),
    sharePdf: ({ html }) => print(html),
    async pickFile(maxBytes) {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return file && { name: file.name, bytes: file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer()) };
    },
  };
}
