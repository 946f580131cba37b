import { useImperativeHandle, useRef, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type FocusEvent,
  type TextInputProps,
} from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import { useTextStyle } from '@/hooks/useTextStyle';

// On Android, the input-privacy module also sets IME_FLAG_NO_PERSONALIZED_LEARNING on focus.
const PRIVACY_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'noExcludeDescendants',
  smartInsertDelete: false,
  spellCheck: false,
  textContentType: 'none',
} as const satisfies TextInputProps;

export type TextFieldHandle = Pick<TextInput, 'focus'>;

export interface TextFieldProps extends Omit<TextInputProps, keyof typeof PRIVACY_PROPS> {
  label: string;
  ref?: Ref<TextFieldHandle>;
}

/** The app's only text input. No caller can turn on autofill, suggestions or keyboard learning. */
export function TextField({ ref, label, style, onFocus, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  const { fontFamily, fontSize } = useTextStyle('body');
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));

  function handleFocus(event: FocusEvent) {
    // iOS applies selectTextOnFocus to a focus() call, but not to autoFocus or a tap.
    if (Platform.OS === 'ios' && inputProps.selectTextOnFocus) {
      inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
    }
    onFocus?.(event);
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      onFocus={handleFocus}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      disableFullscreenUI
      cursorColor={colors.primary}
      placeholderTextColor={colors.textMuted}
      style={[styles.input, { color: colors.text, fontFamily, fontSize }, style]}
      {...inputProps}
      {...PRIVACY_PROPS}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
