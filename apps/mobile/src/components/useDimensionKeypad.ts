import {
  applyKey,
  type KeypadKey,
  type NumberFormat,
} from "@sheetwright/core/editor/keypadKeys";
import { useRef, useState, useSyncExternalStore } from "react";
import {
  type FieldErrors,
  type FieldValues,
  get,
  type Path,
  type PathValue,
  type UseFormReturn,
} from "react-hook-form";
import { Platform, type TextInput, type TextInputProps } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import useLatestCallback from "use-latest-callback";
import { createStore } from "zustand";
import { getWindowLayout } from "@/lib/windowLayout";
import { hasMousePointer } from "@/platform/pointer";
import { type Cursor, hasSelectedText, isSameCursor } from "./keypadCursor";

export interface KeypadField {
  label: string;
  format: NumberFormat;
  /** What an empty field means, such as "Unlimited". */
  placeholder?: string;
  /** Shown after the value. A length shows its unit by default. */
  suffix?: string;
  /** The field's share of its row; 1 by default. */
  flex?: number;
  /** The Next key skips a field that the form does not render. */
  isHidden?: boolean;
}

interface KeypadState<Name extends string> {
  cursor: Cursor<Name>;
  isTextFieldFocused: boolean;
  areKeysHidden: boolean;
}

/** A component calls the getters through `useKeypadSelector`. */
export interface KeypadController<Name extends string = string> {
  fields: Record<Name, KeypadField>;
  /** The field that receives the keys. */
  getActiveName(): Name;
  /** The last cursor that was set. Its selection applies to the active field. */
  getCursor(): Cursor<Name>;
  isTextFieldFocused(): boolean;
  /** True while a hardware keyboard replaces the keys. */
  areKeysHidden(): boolean;
  /** Spread on the form's TextFields, so that the keypad is hidden while the system keyboard is open. */
  textFieldProps: TextInputProps;
  getText(name: Name): string;
  getError(name: Name): string | undefined;
  subscribe(onChange: () => void): () => void;
  registerInput(name: Name, input: TextInput | null): void;
  /** Makes `name` the active field and selects its value. */
  focusField(name: Name): void;
  focusNextField(): void;
  /** Returns whether the keypad itself caused the focus event that `name` just received. */
  consumeFocusRequest(name: Name): boolean;
  /** Takes text from a hardware keyboard or the clipboard. */
  changeText(name: Name, text: string): void;
  pressKey(key: KeypadKey): void;
  showKeys(): void;
  submitForm(): void;
}

/** Subscribes to one value of `keypad`, so that a key renders only what it changes. */
export function useKeypadSelector<Name extends string, Value>(
  keypad: KeypadController<Name>,
  select: (keypad: KeypadController<Name>) => Value,
): Value {
  return useSyncExternalStore(keypad.subscribe, () => select(keypad));
}

/**
 * Connects the string values of `form` that `fields` names to DimensionFields and a DimensionKeypad.
 * The order of `fields` is the order of the Next key. `initialName`, or else the first field, starts focused.
 */
export function useDimensionKeypad<
  Values extends FieldValues,
  Output,
  Name extends Path<Values>,
>(
  form: UseFormReturn<Values, unknown, Output>,
  fields: Record<Name, KeypadField>,
  onSubmit: (output: Output) => unknown,
  initialName?: NoInfer<Name>,
): KeypadController<Name> {
  const names = (Object.keys(fields) as Name[]).filter(
    (name) => !fields[name].isHidden,
  );
  const inputs = useRef(new Map<Name, TextInput | null>());
  // The focus event of a `focus()` call can arrive after later key presses and must not undo them.
  const pendingFocusNames = useRef(new Set<Name>());
  const getText = (name: Name): string => form.getValues(name) ?? "";
  const selectText = (name: Name): Cursor<Name> => ({
    name,
    selection: { start: 0, end: getText(name).length },
  });
  const [store] = useState(() =>
    createStore<KeypadState<Name>>(() => ({
      cursor: selectText(initialName ?? names[0]),
      isTextFieldFocused: false,
      // No platform reports a hardware keyboard. A mouse implies one, and so does typing on a tablet.
      areKeysHidden: hasMousePointer(),
    })),
  );
  const isSubmitting = useRef(false);
  // A new `onSubmit` must not replace the controller, which would render every field and key.
  const submitOutput = useLatestCallback(onSubmit);

  const getCursor = (): Cursor<Name> => store.getState().cursor;

  function getActiveName(): Name {
    const { name } = getCursor();
    return names.includes(name) ? name : names[0];
  }

  function updateCursor(cursor: Cursor<Name>): void {
    if (!isSameCursor(getCursor(), cursor)) store.setState({ cursor });
  }

  function subscribe(callback: () => void): () => void {
    const unsubscribeFromStore = store.subscribe(callback);
    const unsubscribeFromForm = form.subscribe({
      formState: { values: true, errors: true },
      callback,
    });
    return () => {
      unsubscribeFromStore();
      unsubscribeFromForm();
    };
  }

  function moveCursor(nextCursor: Cursor<Name>): void {
    const { name } = nextCursor;
    const input = inputs.current.get(name);
    if (input && !input.isFocused()) {
      pendingFocusNames.current.add(name);
      input.focus();
    }
    // Android leaves its keyboard open when the focus moves to an input that has none.
    if (Platform.OS === "android")
      void KeyboardController.dismiss({ keepFocus: true });
    store.setState({ isTextFieldFocused: false });
    updateCursor(nextCursor);
  }

  function setText(name: Name, text: string): void {
    form.setValue(name, text as PathValue<Values, Name>, { shouldDirty: true });
    form.clearErrors(name);
  }

  function focusInvalidField(fieldErrors: FieldErrors<Values>): void {
    const invalidName = names.find((name) => get(fieldErrors, name));
    if (invalidName) moveCursor(selectText(invalidName));
  }

  return {
    fields,
    getActiveName,
    getCursor,
    isTextFieldFocused: () => store.getState().isTextFieldFocused,
    areKeysHidden: () => store.getState().areKeysHidden,
    textFieldProps: {
      enterKeyHint: "next",
      submitBehavior: "submit",
      onFocus: () => store.setState({ isTextFieldFocused: true }),
      onBlur: () => store.setState({ isTextFieldFocused: false }),
      onSubmitEditing: () => moveCursor(selectText(getActiveName())),
    },
    getText,
    getError: (name) => form.getFieldState(name).error?.message,
    subscribe,
    registerInput: (name, input) => void inputs.current.set(name, input),
    focusField: (name) => moveCursor(selectText(name)),
    focusNextField() {
      const nextIndex = (names.indexOf(getActiveName()) + 1) % names.length;
      moveCursor(selectText(names[nextIndex]));
    },
    consumeFocusRequest: (name) => pendingFocusNames.current.delete(name),
    changeText(name, text) {
      setText(name, text);
      updateCursor({ name, selection: "uncontrolled" });
      if (getWindowLayout().isLarge) store.setState({ areKeysHidden: true });
    },
    pressKey(key) {
      const name = getActiveName();
      const text = hasSelectedText(getCursor()) ? "" : getText(name);
      setText(name, applyKey(text, key));
      moveCursor({ name, selection: "end" });
    },
    showKeys() {
      store.setState({ areKeysHidden: false });
      moveCursor({ name: getActiveName(), selection: "end" });
    },
    submitForm() {
      if (isSubmitting.current) return;
      isSubmitting.current = true;
      void form
        .handleSubmit(submitOutput, focusInvalidField)()
        .finally(() => {
          isSubmitting.current = false;
        });
    },
  };
}
