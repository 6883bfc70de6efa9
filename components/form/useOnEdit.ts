import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Calls back whenever a value changes, whether it was typed or set by another field. */
export function useOnEdit<Values extends FieldValues, Output>({ watch }: UseFormReturn<Values, unknown, Output>, onEdit: () => void): void {
  const notify = useEffectEvent(onEdit);
  useEffect(() => watch((_values, { name }) => name && notify()).unsubscribe, [watch]);
}
