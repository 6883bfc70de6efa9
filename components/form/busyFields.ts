import { useEffect, useEffectEvent } from 'react';
import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';

const BUSY = { type: 'busy', message: 'common.image.stillUploading' };

const busyByForm = new WeakMap<object, Set<string>>();

export const trackBusyFields = (control: object, names: Set<string>) => void busyByForm.set(control, names);

/** While a field's value is on its way, as an upload's is, its form can't be sent. `onIdle` has the form check the field again. */
export function useBusyField(control: object, name: string, isBusy: boolean, onIdle: () => void): void {
  const tellIdle = useEffectEvent(onIdle);
  useEffect(() => {
    if (!isBusy) return;
    const names = busyByForm.get(control);
    names?.add(name);
    return () => {
      names?.delete(name);
      tellIdle();
    };
  }, [control, name, isBusy]);
}

export const unlessBusy =
  <Input extends FieldValues, Output>(resolver: Resolver<Input, unknown, Output>, names: Set<string>): Resolver<Input, unknown, Output> =>
  async (...asked) => {
    const result = await resolver(...asked);
    if (names.size === 0) return result;
    return { values: {}, errors: { ...result.errors, ...Object.fromEntries([...names].map(name => [name, BUSY])) } as FieldErrors<Input> };
  };

/** The key of what to say beside the button of a form that has errors. */
export function problemIn(errors: FieldErrors) {
  const types = Object.values(errors).map(error => error?.type);
  if (types.length === 0) return null;
  return types.every(type => type === BUSY.type) ? 'common.image.stillUploading' : 'common.editor.unfinished';
}
