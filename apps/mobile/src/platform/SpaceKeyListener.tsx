import { type ReactElement, useRef } from "react";
import { TextInput } from "react-native";

/** Longer than the delay after which iOS and Android start to repeat a held key. */
const KEY_REPEAT_DELAY_MS = 600;

/**
 * Calls `onPress` for a hardware keyboard's Space while mounted. React Native delivers keys only
 * to a focused text input, so this is an invisible one without an on-screen keyboard.
 */
export function SpaceKeyListener({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const lastKeyTimeRef = useRef(Number.NEGATIVE_INFINITY);

  // Android reports no `onKeyPress` for a hardware keyboard.
  function handleChangeText(text: string): void {
    if (!text.endsWith(" ")) return;
    const isRepeat =
      performance.now() - lastKeyTimeRef.current < KEY_REPEAT_DELAY_MS;
    lastKeyTimeRef.current = performance.now();
    if (!isRepeat) onPress();
  }

  return (
    <TextInput
      aria-hidden
      testID="space-key-listener"
      value=""
      autoFocus
      autoCorrect={false}
      caretHidden
      disableKeyboardShortcuts
      inputMode="none"
      submitBehavior="submit"
      onChangeText={handleChangeText}
      className="absolute h-px w-px opacity-0"
    />
  );
}
