import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Input } from './Input';
import { useField, type FieldProps } from './useField';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  TextInputProps & {
    /** The value of an empty field is null, not an empty string. */
    isNullable?: boolean;
  };

export function TextField<Values extends FieldValues, Output>({ control, name, isNullable, ...input }: TextFieldProps<Values, Output>) {
  const { field, labelling } = useField({ control, name, ...input });
  return (
    <Input
      {...input}
      {...labelling}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={text => field.onChange(isNullable && text === '' ? null : text)}
      onBlur={field.onBlur}
    />
  );
}
