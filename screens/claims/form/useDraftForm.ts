import { useEffect } from 'react';
import { useZodForm } from '../../../components/form/useZodForm';
import { type ClaimField, claimFormSchema, type ClaimValues, READ_FIELDS } from '../../../domain/claims/claimForm';
import { useClaimDraft } from '../../../hooks/claims/useClaimDraft';
import type { ClaimDraft } from '../../../repositories/claimRows';

const FIELDS = [...READ_FIELDS, 'hasNoNumber'] as const;

/** A form tied to the stored draft: what the member enters goes to the draft, and what the reader finds comes from it. */
export function useDraftForm({ values, edited }: ClaimDraft) {
  const { edit } = useClaimDraft();
  const form = useZodForm(claimFormSchema, values);

  useEffect(() => {
    const { unsubscribe } = form.watch((entered, { name, type }) => {
      // `setValue` reports no type, so this hears the member alone.
      if (type === 'change' && name) edit(name, entered[name] as ClaimValues[ClaimField]);
    });
    return unsubscribe;
  }, [form, edit]);

  useEffect(() => {
    const changed = FIELDS.filter(field => !edited.includes(field) && form.getValues(field) !== values[field]);
    for (const field of changed) form.setValue(field, values[field]);
  }, [form, values, edited]);

  return form;
}
