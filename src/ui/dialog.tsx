import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { DOUBLE_TAP_MS } from './double-tap';
import { Fill } from './layout';
import { PressedContext } from './press';
import { Text } from './text';
import { LIFTED, RADIUS, space, useColours, WIDEST } from './theme';

type Close<Answer> = (answer?: Answer) => void;

/** Shows a sheet, and resolves to its answer, or to nothing if the user closes it. */
export type OpenDialog = <Answer>(
  title: string,
  content: (close: Close<Answer>) => ReactNode,
) => Promise<Answer | undefined>;

const DialogContext = createContext<OpenDialog>(() => Promise.reject(new Error('There is no DialogHost.')));

export const useDialog = (): OpenDialog => use(DialogContext);

interface SheetProps {
  title: string;
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

function Sheet({ title, closeLabel, onClose, children }: SheetProps) {
  const { scrim, ground, rule } = useColours();
  const insets = useSafeAreaInsets();
  const [openedAt] = useState(() => performance.now());
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: scrim }]}>
        <View
          style={{ flexGrow: 1, minHeight: insets.top + space.xxl }}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => performance.now() - openedAt > DOUBLE_TAP_MS && onClose()}
        />
        <View style={[styles.sheet, { backgroundColor: ground, borderColor: rule, paddingBottom: insets.bottom }]}>
          <PressedContext value={undefined}>
            <View style={styles.head}>
              <Fill>
                <Text kind="heading" role="heading">
                  {title}
                </Text>
              </Fill>
              <IconButton label={closeLabel} icon="close" colour="muted" onPress={onClose} />
            </View>
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <DialogHost closeLabel={closeLabel}>{children}</DialogHost>
            </ScrollView>
          </PressedContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Each screen and each sheet has its own, because iOS presents a modal only from the one on top. */
export function DialogHost({ closeLabel, children }: { closeLabel: string; children: ReactNode }) {
  const [sheet, setSheet] = useState<Omit<SheetProps, 'closeLabel'>>();
  const open = useCallback<OpenDialog>(
    (title, content) =>
      new Promise((resolve) => {
        const close: Parameters<typeof content>[0] = (answer) => {
          setSheet(undefined);
          resolve(answer);
        };
        setSheet({ title, onClose: () => close(), children: content(close) });
      }),
    [],
  );
  return (
    <DialogContext value={open}>
      {children}
      {sheet && <Sheet closeLabel={closeLabel} {...sheet} />}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIDEST,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS * 2,
    borderTopRightRadius: RADIUS * 2,
    boxShadow: LIFTED,
  },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.s, paddingLeft: space.l },
  content: { gap: space.m, padding: space.l, paddingTop: 0 },
});
