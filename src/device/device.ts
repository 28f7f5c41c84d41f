export type SqlValue = string | number | null;

/** One open SQLite file. */
export interface Sql {
  run(statement: string, values?: SqlValue[]): Promise<unknown>;
  all<Row>(statement: string, values?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** `records` is the user's data. `copies` holds what each restore replaced. */
export type DatabaseName = 'records' | 'copies';

export interface DeviceLocale {
  /** Two-letter codes, the favourite first. */
  languages: string[];
  country: string;
  currency: string;
  zone: string;
  uses24HourClock: boolean;
}

export interface TextFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  text: string;
}

/** `bytes` is null for a file past the limit, which is never read. */
export interface PickedFile {
  name: string;
  bytes: Uint8Array | null;
}

/** All that the app needs from what it runs on. Each entry point builds one. */
export interface Device {
  openSql: (name: DatabaseName) => Promise<Sql>;
  /** Keeps a records database that will not open under another name, and resolves to a way to put it back. */
  setDatabaseAside: () => Promise<() => Promise<void>>;
  /** Deletes every file that the app keeps but `records`: the copies, databases set aside, and files made for sharing. */
  deleteOtherFiles: () => Promise<void>;
  now: () => Date;
  newId: () => string;
  locale: () => DeviceLocale;
  shareFile: (file: TextFile) => Promise<void>;
  /** Resolves to false if the phone says that the user backed out, which only iOS does. */
  shareText: (text: string) => Promise<boolean>;
  sharePdf: (page: { name: string; html: string }) => Promise<void>;
  /** Resolves to nothing when the user backs out. */
  pickFile: (maxBytes: number) => Promise<PickedFile | undefined>;
}
