import { useTranslation } from 'react-i18next';
import { doubtAbout, READ_FIELDS, type ReadFieldName, readingOf } from '../../../domain/claims/claimForm';
import type { Prefill } from '../../../domain/claims/reading';
import type { Tenant } from '../../../domain/malls/tenant';
import { useClaimDraft } from '../../../hooks/claims/useClaimDraft';
import { useMall } from '../../../hooks/malls/useMall';
import type { ClaimDraft } from '../../../repositories/claimRows';
import { useFieldText } from '../useFieldText';
import type { EntryWarningProps } from './EntryWarning';

/** What the member should look at again: a note for each field, and beside Submit a warning about their own entries. */
export function useDoubts(draft: ClaimDraft, prefill: Prefill | null, tenants: Tenant[]) {
  const { t } = useTranslation();
  const { mall } = useMall();
  const { followReading } = useClaimDraft();
  const fieldText = useFieldText();

  function readText(field: ReadFieldName) {
    const value = (prefill && readingOf(prefill, field)?.value) ?? '';
    return field === 'tenantId' ? tenants.find(({ id }) => id === value)?.name : fieldText(field, value);
  }

  function noteOn(field: ReadFieldName) {
    const doubt = doubtAbout(field, prefill, draft);
    if (doubt === 'differs') return t('claims.form.photoShows', { value: readText(field) });
    // An unreadable photo is explained once, not under every field.
    if (!doubt || (prefill?.problem && doubt !== 'carried')) return undefined;
    return doubt === 'unread' && field === 'tenantId' ? t('claims.form.noTenantRead', { mall: mall.name }) : t(`claims.form.${doubt}`);
  }

  function warningOf(): EntryWarningProps | null {
    const fieldsThatAre = (doubt: 'differs' | 'carried') => READ_FIELDS.filter(field => doubtAbout(field, prefill, draft) === doubt);
    const differing = fieldsThatAre('differs');
    const [first, second] = differing;
    if (!first) return fieldsThatAre('carried').length > 0 ? { message: t('claims.form.someCarried') } : null;
    const label = second ? t('claims.useAllRead') : t('claims.useRead', { value: readText(first) });
    return { message: t(`claims.form.differs.${second ? 'several' : first}`), action: { label, onPress: () => followReading(differing) } };
  }

  return { notes: Object.fromEntries(READ_FIELDS.map(field => [field, noteOn(field)])), warning: warningOf() };
}
