import { View, type FlexStyle, type ViewProps } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { Theme } from '../utils/theme';

interface StackProps extends ViewProps {
  gap?: keyof Theme['spacing'] | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
  wrap?: boolean;
}

export function Stack({ gap = 'md', align, justify, grow, wrap, style, ...rest }: StackProps) {
  const { spacing } = useTheme();
  const layout = { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[layout, grow && GROW, wrap && WRAP, style]} />;
}

export function Row({ style, ...rest }: StackProps) {
  return <Stack gap="sm" align="center" {...rest} style={[ROW, style]} />;
}

const GROW: FlexStyle = { flex: 1, minWidth: 0 };
const WRAP: FlexStyle = { flexWrap: 'wrap' };
const ROW: FlexStyle = { flexDirection: 'row' };
