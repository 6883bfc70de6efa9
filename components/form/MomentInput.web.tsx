import type { CSSProperties } from 'react';
import { useTheme } from '../../contexts/ThemeContext';
import type { MomentInputProps } from './MomentInput';

export function MomentInput({ mode, label, value, onChange, min, max, isInvalid }: MomentInputProps) {
  const { colors, radius, size, type, isDark } = useTheme();
  const style: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: size.control,
    padding: '0 12px',
    border: `1px solid ${isInvalid ? colors.error : colors.outline}`,
    borderRadius: radius.control,
    background: colors.surface,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
  };
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      value={value ?? ''}
      min={min}
      // Without a limit, browsers take years of six digits.
      max={max ?? (mode === 'date' ? '2199-12-31' : undefined)}
      onChange={event => onChange(event.target.value || null)}
      style={style}
    />
  );
}
