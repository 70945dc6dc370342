import { useKeyboardState } from 'react-native-keyboard-controller';
import { useFormFactor } from './useFormFactor';

/** Whether the height above the keyboard fits little more than the focused field, as on a phone held sideways. */
export function useIsKeyboardCompact(): boolean {
  const { isShort } = useFormFactor();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return isShort && isKeyboardVisible;
}
