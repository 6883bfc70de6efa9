import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { ColorName, TextVariant } from '../utils/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  ref?: Ref<NativeText>;
}

export function Text({ variant = 'body', color = 'text', align, style, ...rest }: TextProps) {
  const { type, colors } = useTheme();
  return <NativeText maxFontSizeMultiplier={2} {...rest} style={[type[variant], { color: colors[color], textAlign: align }, style]} />;
}
