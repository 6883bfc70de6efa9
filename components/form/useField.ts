import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { i18n } from '../../locales/i18n';
import type { Labelling } from './Field';

export interface FieldProps<Values extends FieldValues, Output> extends Omit<Labelling, 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A schema's own message is a key under `validation`, or a whole key. Anything else is already text. */
function translate(message: string): string {
  const key = [`validation.${message}`, message].find(candidate => i18n.exists(candidate));
  return key ? i18n.t(key, { defaultValue: message }) : message;
}

export function useField<Values extends FieldValues, Output>({ control, name, label, hint, isOptional }: FieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error && translate(fieldState.error.message ?? 'invalid');
  const labelling: Labelling = { label, hint, isOptional, error };
  return { field, labelling };
}
