import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';
import { groupDigits, parseRupiah } from '../../domain/common/money';
import { Input } from './Input';
import { type FieldProps, useField } from './useField';

type NumberFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  TextInputProps & {
    /** Read and shown as rupiah are written: `235.000`. */
    isMoney?: boolean;
    isSigned?: boolean;
  };

/** Null when empty, and NaN when it is no whole number, which the schema then refuses. */
function parse(typed: string, isMoney?: boolean): number | null {
  const text = typed.trim();
  if (text === '') return null;
  if (isMoney) return parseRupiah(text) ?? NaN;
  return /^[-+]?(\d+|\d{1,3}([.,]\d{3})+)$/.test(text) ? Number(text.replace(/[.,]/g, '')) : NaN;
}

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  isMoney,
  isSigned,
  ...input
}: NumberFieldProps<Values, Output>) {
  const { field, labelling } = useField({ control, name, ...input });
  const value: number | null = field.value ?? null;
  const [typed, setTyped] = useState('');
  const written = value === null ? '' : isMoney ? groupDigits(value) : String(value);
  return (
    <Input
      keyboardType={isSigned ? Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric', default: 'default' }) : 'number-pad'}
      {...input}
      {...labelling}
      ref={field.ref}
      value={Object.is(parse(typed, isMoney), value) ? typed : written}
      onChangeText={text => {
        setTyped(text);
        field.onChange(parse(text, isMoney));
      }}
      onBlur={() => {
        if (!Number.isNaN(value)) setTyped(written);
        field.onBlur();
      }}
    />
  );
}
