import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { use, Suspense } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/screens/app/app';
import { openStore } from '../src/store/store';
import { WIDEST } from '../src/ui/theme';
import { browserDevice } from './browser-device';
import { withFaults } from './faults';

// It is the default on a phone. Here it takes the tabs that are not shown out of the keyboard's way.
enableScreens();

/** A browser lets one tab at a time hold SQLite's files. The lock lasts as long as this tab does. */
const isOnlyTab = () =>
  new Promise<boolean>((resolve) => {
    const hold = () => new Promise(() => resolve(true));
    navigator.locks.request('database', { signal: AbortSignal.timeout(3000) }, hold).catch(() => resolve(false));
  });

/** `?sample` opens a separate database of sample data. `?fail=` hands in parts that fail. */
async function deviceFor(address: URLSearchParams) {
  if (!(await isOnlyTab())) return undefined;
  const device = browserDevice(address.has('sample') ? 'sample' : 'own');
  if (address.has('sample')) await (await import('./sample')).seedSample(device);
  // A disk that fails from the start could not hold a database for a save to fail in.
  else if (address.has('fail')) await (await openStore(device)).close();
  return withFaults(device);
}

const ready = deviceFor(new URLSearchParams(location.search));

function Phone() {
  const device = use(ready);
  return device ? (
    <App device={device} />
  ) : (
    <Text style={styles.message}>The app is open in another tab. Close that one, then reload this.</Text>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', backgroundColor: '#2A2F3A' },
  phone: { flex: 1, width: '100%', maxWidth: WIDEST },
  message: { padding: 24, color: 'white', fontSize: 17 },
});

registerRootComponent(() => (
  <View style={styles.desk}>
    <View style={styles.phone}>
      <Suspense>
        <Phone />
      </Suspense>
    </View>
  </View>
));
