import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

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

export type TextFieldHandle = TextInput;

export interface TextFieldProps extends Omit<TextInputProps, keyof typeof PRIVACY_PROPS> {
  label: string;
  ref?: Ref<TextFieldHandle>;
}

/** The app's only text input. No caller can turn on autofill, suggestions or keyboard learning. */
export function TextField({ label, style, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  const { fontFamily, fontSize } = useTextStyle('body');

  return (
    <TextInput
      aria-label={label}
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
