import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { Device } from '../src/device/device';

const UNIFORM_TYPES = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
};

/** In points. iOS takes its margins from here, and Android from the page's own style. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

const databases = new Directory(`file://${String(defaultDatabaseDirectory)}`);

/** Every other folder that the app writes to. "Delete all data" removes whatever is listed here. */
const FOLDERS = {
  setAside: new Directory(Paths.document, 'set-aside'),
  shared: new Directory(Paths.cache, 'shared'),
  printed: new Directory(Paths.cache, 'Print'),
};

/** The database and its journal. */
const isRecords = ({ name }: { name: string }) => name.startsWith('records.db');

export const setDatabaseAside: Device['setDatabaseAside'] = async () => {
  const aside = new Directory(FOLDERS.setAside, String(Date.now()));
  aside.create({ intermediates: true });
  for (const file of databases.list().filter(isRecords)) await file.move(aside);
  return async () => {
    for (const file of databases.list().filter(isRecords)) file.delete();
    for (const file of aside.list()) await file.move(databases);
  };
};

export const deleteOtherFiles: Device['deleteOtherFiles'] = () => {
  const others = [...databases.list().filter((file) => !isRecords(file)), ...Object.values(FOLDERS)];
  for (const entry of others) if (entry.exists) entry.delete();
  return Promise.resolve();
};

/** The receiving app may read a file after the sheet has closed, so each stays until the next is shared. */
function fileToShare(name: string): File {
  const folder = FOLDERS.shared;
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name);
}

const share = (file: File, mimeType: keyof typeof UNIFORM_TYPES) =>
  shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPES[mimeType] });

export const shareFile: Device['shareFile'] = async ({ name, mimeType, text }) => {
  const file = fileToShare(name);
  file.create();
  file.write(text);
  await share(file, mimeType);
};

export const sharePdf: Device['sharePdf'] = async ({ name, html }) => {
  const { uri } = await printToFileAsync({ html, margins: MARGINS });
  const file = fileToShare(name);
  await new File(uri).move(file);
  await share(file, 'application/pdf');
};

export const pickFile: Device['pickFile'] = async (maxBytes) => {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  try {
    return { name: asset.name, bytes: (asset.size ?? file.size) > maxBytes ? null : await file.bytes() };
  } finally {
    // Android lends the user's own file. iOS always hands over a copy, which must not stay on the phone.
    if (Platform.OS === 'ios') file.delete();
  }
};
