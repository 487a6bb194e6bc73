import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { parseTypedNumber } from '@/domain/text';
import { TextField, type TextFieldProps } from './TextField';

/**
 * Holds the text of a number field. `schema` receives null for an empty field. The field follows
 * `storedValue` until the rider types, and shows an error only after `validate`.
 */
export function useNumberInput<Value>(schema: z.ZodType<Value>, storedValue: number | null) {
  const [draftText, setDraftText] = useState<string | null>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const text = draftText ?? String(storedValue ?? '');
  const result = schema.safeParse(parseTypedNumber(text));
  return {
    text,
    /** Undefined while the text is invalid. */
    value: result.data,
    isEdited: draftText !== null,
    error: isErrorVisible ? result.error?.issues[0]?.message : undefined,
    /** Null makes the field follow `storedValue` again. */
    setText: (nextText: string | null) => {
      setDraftText(nextText);
      setIsErrorVisible(false);
    },
    /** Shows the error, if there is one, and returns `value`. */
    validate: () => {
      setIsErrorVisible(true);
      return result.data;
    },
  };
}

interface NumberFieldProps<Value> extends Omit<TextFieldProps, 'value' | 'error'> {
  input: ReturnType<typeof useNumberInput<Value>>;
  /** For a field that saves itself: receives an edited, valid value when editing ends. */
  onCommit?: (value: Value) => void;
}

export function NumberField<Value>({ input, onCommit, ...props }: NumberFieldProps<Value>) {
  function endEditing() {
    if (!input.isEdited) return;
    const value = input.validate();
    if (value === undefined || !onCommit) return;
    onCommit(value);
    input.setText(null);
  }

  // A phone sends no blur event when Android's back button hides the keyboard, or on unmount.
  const endEditingWithoutBlur = useEffectEvent(() => onCommit && endEditing());
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => endEditingWithoutBlur());
    return () => {
      subscription.remove();
      endEditingWithoutBlur();
    };
  }, []);

  return (
    <TextField
      inputMode="decimal"
      enterKeyHint="done"
      selectTextOnFocus
      value={input.text}
      error={input.error}
      onChangeText={input.setText}
      onBlur={endEditing}
      {...props}
    />
  );
}
