import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps extends TextFieldProps {
  errorText?: string;
}

/** A `TextField` with its visible label and its error. */
export function FormField({ errorText, ...fieldProps }: FormFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.group}>
      <AppText aria-hidden variant="label" color="textMuted">
        {fieldProps.label}
      </AppText>
      <TextField
        {...fieldProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.field,
          { backgroundColor: colors.surfaceVariant, borderColor: colors.outline },
          isFocused && { backgroundColor: colors.surface, borderColor: colors.primary },
          errorText !== undefined && { borderColor: colors.danger },
        ]}
      />
      {errorText !== undefined && <ErrorText text={errorText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  field: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: OUTLINE_WIDTH.thick,
  },
});
