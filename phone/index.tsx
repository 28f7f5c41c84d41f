import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { Share } from 'react-native';
import type { Device } from '../src/device/device';
import { App } from '../src/screens/app/app';
import { deleteOtherFiles, pickFile, setDatabaseAside, shareFile, sharePdf } from './files';
import { readLocale } from './locale';
import { openSqlite } from './sqlite';

const phone: Device = {
  openSql: (name) => openSqlite(`${name}.db`),
  setDatabaseAside,
  deleteOtherFiles,
  now: () => new Date(),
  newId: randomUUID,
  locale: readLocale,
  shareFile,
  shareText: async (message) => (await Share.share({ message })).action !== Share.dismissedAction,
  sharePdf,
  pickFile,
};

registerRootComponent(() => <App device={phone} />);
