import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useTypedText } from '../overlay/useTypedText';
import { Field, useControlStyles, type Labelling } from './Field';

export type InputProps = Labelling & TextInputProps & { ref?: Ref<TextInput> };

export function Input({ label, hint, error, isOptional, style, ...input }: InputProps) {
  const styles = useControlStyles();
  const { colors, isDark } = useTheme();
  const typedText = useTypedText(input);
  return (
    <Field label={label} hint={hint} error={error} isOptional={isOptional}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        {...input}
        {...typedText}
        style={[styles.box, styles.text, input.multiline && styles.multiline, Boolean(error) && styles.invalid, style]}
      />
    </Field>
  );
}
