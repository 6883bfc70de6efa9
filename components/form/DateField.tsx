import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { useFormat } from '../../contexts/useFormat';
import { Field } from './Field';
import { MomentInput, type MomentInputProps } from './MomentInput';
import { useField, type FieldProps } from './useField';

/** YYYY-MM-DD, or HH:mm with `mode="time"`. Null when empty. */
export function DateField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & Partial<Pick<MomentInputProps, 'mode' | 'min' | 'max'>> & { isSpelledOut?: boolean }
) {
  const { field, labelling } = useField(props);
  const { mode = 'date', label, min, max, isOptional, isSpelledOut } = props;
  const format = useFormat();
  // A browser orders day and month by its own language, which may not be the order of what is being copied.
  const hint = isSpelledOut && Platform.OS === 'web' && field.value ? format.date(field.value, 'ddd, D MMM YYYY') : props.hint;
  return (
    <Field {...labelling} hint={hint}>
      <MomentInput
        {...{ mode, label, min, max }}
        value={field.value || null}
        onChange={field.onChange}
        isInvalid={Boolean(labelling.error)}
        isClearable={isOptional}
      />
    </Field>
  );
}
