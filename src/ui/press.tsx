import { createContext, use, useRef, useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { isSecondTap } from './double-tap';
import { TARGET } from './theme';

/** While the promise that an action returns is pending, further taps do nothing. */
export type Action = () => unknown;

/** Is told of each control that is pressed, so that a screen can give the focus back to it. */
export const PressedContext = createContext<((control: View | null) => void) | undefined>(undefined);

export interface PressProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: Action;
  /** For a control that is meant to be tapped quickly, again and again. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What every control is made of: large enough for a thumb, dimmed when pressed, and proof against a double tap. */
export function Press({ onPress, repeatable, role = 'button', disabled, style, ...props }: PressProps) {
  const control = useRef<View>(null);
  const busy = useRef(false);
  const notePressed = use(PressedContext);
  const [fault, setFault] = useState<{ error: unknown }>();
  // Error boundaries only see what is thrown while drawing.
  if (fault) throw fault.error;

  async function press() {
    if (busy.current) return;
    busy.current = true;
    notePressed?.(control.current);
    try {
      await onPress();
    } catch (error) {
      setFault({ error });
    }
    busy.current = false;
  }

  // A keyboard's space bar works buttons by itself, but not switches, radios or tabs.
  const keyboard = {
    onKeyDown(event: { key?: string; preventDefault: () => void }) {
      if (event.key !== ' ' || role === 'button' || disabled) return;
      event.preventDefault();
      void press();
    },
  };

  return (
    <Pressable
      ref={control}
      role={role}
      disabled={disabled}
      onPress={(event) => {
        if (!isSecondTap(event) || repeatable) void press();
      }}
      style={({ pressed }) => [
        { minHeight: TARGET, minWidth: TARGET, opacity: disabled ? 0.45 : pressed ? 0.6 : 1 },
        style,
      ]}
      {...keyboard}
      {...props}
    />
  );
}
