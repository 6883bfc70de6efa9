import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../contexts/ThemeContext';
import { Stack } from '../Stack';
import { Text } from '../Text';

export interface Labelling {
  label: string;
  hint?: string;
  error?: string | null;
  isOptional?: boolean;
}

export function FieldNote({ hint, error }: Pick<Labelling, 'hint' | 'error'>) {
  if (!error && !hint) return null;
  return (
    <Text variant="small" role={error ? 'alert' : undefined} color={error ? 'error' : 'textSecondary'}>
      {error || hint}
    </Text>
  );
}

/** A control with its label above it, and its hint or error below. */
export function Field({ label, isOptional, children, ...note }: Labelling & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text variant="label">{isOptional ? t('common.optional', { label }) : label}</Text>
      {children}
      <FieldNote {...note} />
    </Stack>
  );
}

export const useControlStyles = makeStyles(({ colors, radius, size, type }) => ({
  box: {
    minHeight: size.control,
    paddingHorizontal: 12,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  text: { fontFamily: type.body.fontFamily, fontSize: type.body.fontSize, color: colors.text },
  multiline: { minHeight: 112, paddingVertical: 12, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error },
}));
