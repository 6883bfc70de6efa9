import type { FieldValues } from 'react-hook-form';
import { Field } from './Field';
import { MomentInput, type MomentInputProps } from './MomentInput';
import { useField, type FieldProps } from './useField';

/** YYYY-MM-DD, or HH:mm with `mode="time"`. Null when empty. */
export function DateField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & Partial<Pick<MomentInputProps, 'mode' | 'min' | 'max'>>
) {
  const { field, labelling } = useField(props);
  const { mode = 'date', label, min, max, isOptional } = props;
  return (
    <Field {...labelling}>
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
