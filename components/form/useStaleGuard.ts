import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';

type Fields = Record<string, unknown>;

interface Answered {
  data?: Fields;
  error?: { code: string | null; refusal: Fields | null; isFinal: boolean; mayBeDone: boolean };
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/**
 * Keeps an editor from undoing a colleague's change. Its save says what the record `was`, and when the server answers that it has
 * changed, the form takes the new values in wherever nothing was typed. The refusal names them, and the next save goes through.
 * A save that may have gone through is sent again before the next one, which then changes what it made instead of making it twice.
 */
export function useStaleGuard<Stored extends Fields, Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  record: Stored | undefined,
  valuesOf: (record: Stored) => DefaultValues<NoInfer<Values>>
) {
  const [known, setKnown] = useState(record);
  const unanswered = useRef<(() => Promise<Answered>) | null>(null);

  function typedOver(opened: Stored): Fields {
    const untouched: Fields = valuesOf(opened);
    return Object.fromEntries(Object.entries(form.getValues()).filter(([field, value]) => !isSame(value, untouched[field])));
  }

  function takeIn(current: Stored, typed: Fields) {
    setKnown(current);
    form.reset(valuesOf(current));
    form.reset({ ...valuesOf(current), ...typed } as Values, { keepDefaultValues: true });
  }

  // An editor may open on a stored copy, which the fresh one replaces until something is typed.
  const follow = useEffectEvent((fresh: Stored) => {
    if (known && !isSame(valuesOf(fresh), valuesOf(known)) && Object.keys(typedOver(known)).length === 0) takeIn(fresh, {});
  });
  const recordText = JSON.stringify(record);
  useEffect(() => void (recordText && follow(JSON.parse(recordText) as Stored)), [recordText]);

  async function guard<Outcome extends Answered>(write: (was: Stored | undefined) => Promise<Outcome>): Promise<Outcome> {
    const earlier = await unanswered.current?.();
    if (earlier?.error && !earlier.error.isFinal) return earlier as Outcome;
    const was = earlier?.data ? ({ ...known, ...earlier.data } as Stored) : known;
    setKnown(was);

    const outcome = await write(was);
    const { code, refusal, mayBeDone } = outcome.error ?? {};
    unanswered.current = mayBeDone ? () => write(was) : null;
    if (was && code === 'changed_meanwhile') takeIn({ ...was, ...(refusal?.current as Fields) }, typedOver(was));
    return outcome;
  }

  return { known, guard };
}
