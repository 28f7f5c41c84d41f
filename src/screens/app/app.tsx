import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from '../../device/device';
import type { Language } from '../../model/settings';
import { dateAt } from '../../model/zone';
import { ErrorBoundary } from '../../ui/error-boundary';
import { ThemeContext, THEMES } from '../../ui/theme';
import { languageFor, wordsFor } from '../../words/words';
import { ToastProvider } from '../parts/toast';
import { CouldNotOpen } from './could-not-open';
import { Crashed, WithDialogs } from './guarded';
import { Navigation } from './navigation';
import { ReaderContext, SessionContext, SetupContext, useDevice } from './session';
import { useClock } from './use-clock';
import { useOpening } from './use-opening';

function WordsProvider({ chosen, children }: { chosen: Language | null; children: ReactNode }) {
  const device = useDevice();
  const today = useClock(() => dateAt(device.now(), device.locale().zone));
  const words = useMemo(
    () => wordsFor(languageFor(chosen, device.locale().languages), device.locale()),
    [chosen, device],
  );
  return <ReaderContext value={useMemo(() => ({ words, today }), [words, today])}>{children}</ReaderContext>;
}

/** The whole app. An entry point hands it the device to run on. */
export function App({ device }: { device: Device }) {
  const colours = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const { store, setup, fault, reopen } = useOpening(device);
  const session = useMemo(() => ({ device, store, reopen }), [device, store, reopen]);
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <ThemeContext value={colours}>
          <SessionContext value={session}>
            <SetupContext value={setup}>
              <WordsProvider chosen={setup?.settings.language ?? null}>
                <ToastProvider>
                  <StatusBar style="auto" />
                  <View style={{ flex: 1, backgroundColor: colours.ground }}>
                    <WithDialogs>
                      {fault && <CouldNotOpen fault={fault} />}
                      {setup && (
                        <ErrorBoundary fallback={<Crashed />}>
                          <Navigation />
                        </ErrorBoundary>
                      )}
                    </WithDialogs>
                  </View>
                </ToastProvider>
              </WordsProvider>
            </SetupContext>
          </SessionContext>
        </ThemeContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
