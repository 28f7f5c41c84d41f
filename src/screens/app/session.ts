import { createContext, use, useMemo, type Context } from 'react';
import type { Device } from '../../device/device';
import type { Reader } from '../../forms/fields';
import type { Setup, Stamper } from '../../model/setup';
import type { Store } from '../../store/store';
import type { Words } from '../../words/words';

export interface Session {
  device: Device;
  /** There is none while the database will not open. */
  store: Store | undefined;
  /** Opens the database again, and starts the screens afresh. */
  reopen: () => void;
}

export const SessionContext = createContext<Session | undefined>(undefined);
export const SetupContext = createContext<Setup | undefined>(undefined);
export const ReaderContext = createContext<Reader | undefined>(undefined);

function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (!value) throw new Error('A screen was drawn outside the App.');
  return value;
}

export const useSession = (): Session => useProvided(SessionContext);
export const useDevice = (): Device => useSession().device;
export const useSetup = (): Setup => useProvided(SetupContext);
export const useReader = (): Reader => useProvided(ReaderContext);
export const useWords = (): Words => useReader().words;

export function useStore(): Store {
  const { store } = useSession();
  if (!store) throw new Error('The database is not open.');
  return store;
}

/** Its `now` is read from the clock at each use. */
export function useStamper(): Stamper {
  const device = useDevice();
  return useMemo(
    () => ({
      newId: device.newId,
      get now() {
        return device.now().toISOString();
      },
    }),
    [device],
  );
}
