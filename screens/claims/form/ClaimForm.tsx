import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Screen } from '../../../components/Screen';
import { claimableDates } from '../../../domain/claims/claim';
import { blockersOf, claimFrom, type ReadFieldName } from '../../../domain/claims/claimForm';
import { useClaimDraft, usePhotoAddress } from '../../../hooks/claims/useClaimDraft';
import { useDraftReading } from '../../../hooks/claims/useDraftReading';
import { useOtherMall } from '../../../hooks/claims/useOtherMall';
import { useClaimsLeft } from '../../../hooks/claims/useReceipts';
import { useNow } from '../../../hooks/device/useNow';
import { useTenants } from '../../../hooks/directory/useTenants';
import { useMall } from '../../../hooks/malls/useMall';
import { useLimits } from '../../../hooks/programme/useProgramme';
import type { ClaimDraft } from '../../../repositories/claimRows';
import { ClaimFields } from './ClaimFields';
import { ClaimRules, ruleFigures } from './ClaimRules';
import { EntryWarning } from './EntryWarning';
import { MarkedPhoto } from './MarkedPhoto';
import { OtherMall } from './OtherMall';
import { ReadingStatus } from './ReadingStatus';
import { SubmitBar } from './SubmitBar';
import { useDoubts } from './useDoubts';
import { useDraftForm } from './useDraftForm';
import { usePreview } from './usePreview';

interface ClaimFormProps {
  draft: ClaimDraft;
  readerDownload: number | null;
  onRetake: () => void;
}

export function ClaimForm({ draft, readerDownload, onRetake }: ClaimFormProps) {
  const { t } = useTranslation();
  const limits = useLimits();
  const { mall } = useMall();
  const tenants = useTenants(mall.id);
  const now = useNow();
  const claimsLeft = useClaimsLeft(now);
  const uri = usePhotoAddress(draft.photo);
  const { isReading, prefill } = useDraftReading(draft, mall.id, tenants.isLoading ? null : tenants.items);
  const { submit, discard } = useClaimDraft();
  const form = useDraftForm(draft);
  const { notes, warning } = useDoubts(draft, prefill, tenants.items);
  const otherMall = useOtherMall(prefill);
  const [shownField, setShownField] = useState<ReadFieldName | null>(null);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const [saveFailure, setSaveFailure] = useState<string | null>(null);

  const { values, photo, refusedBecause } = draft;
  const problem = prefill?.problem ?? null;
  const dates = claimableDates(now, mall.timeZone, limits);
  const tenant = tenants.items.find(({ id }) => id === values.tenantId);
  const preview = usePreview(values, tenant);
  const blockers = [...blockersOf(values, tenant, now, mall.timeZone, limits), ...(uri === null ? (['photo_lost'] as const) : [])];
  const noneLeft = values.purchaseDate === dates.earliest ? 'noneLeftOnLastDay' : 'noneLeft';
  const isIncomplete = Object.keys(form.formState.errors).length > 0;

  const onSubmit = form.handleSubmit(async checked => {
    setSaveFailure(null);
    // It was chosen in another mall, or has closed since.
    if (!tenant) return form.setError('tenantId', { message: 'required' });
    await submit(claimFrom(checked, mall.id, problem !== null), tenant.name).catch((error: Error) => setSaveFailure(error.message));
  });

  const submitBar = (
    <SubmitBar
      preview={preview}
      blockers={blockers.map(code => t(`claims.blocker.${code}`, { ...ruleFigures(limits), tenant: tenant?.name }))}
      warning={claimsLeft === 0 ? t(`claims.form.${noneLeft}`, { limit: limits.claimsPerDay }) : null}
      failure={isIncomplete ? t('claims.form.incomplete') : saveFailure}
      isUnreadable={problem !== null}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={onSubmit}
      onRetake={onRetake}
    />
  );

  // With no tenant there is nothing to submit, and the other mall is the way on.
  const isElsewhere = otherMall !== null && !tenant;
  const footer = (
    <>
      {otherMall && <OtherMall {...otherMall} isTheWayOn={isElsewhere} />}
      {warning && !isElsewhere && <EntryWarning {...warning} />}
      {!isElsewhere && submitBar}
    </>
  );

  return (
    <Screen footer={footer}>
      <MarkedPhoto
        {...{ uri, prefill, shownField, onRetake }}
        aspectRatio={photo.width / photo.height}
        onDiscard={() => setIsDiscarding(true)}
      />
      {refusedBecause && <Banner tone="warning" message={t('claims.form.refused', { reason: refusedBecause })} />}
      {problem && (
        <Banner
          tone="warning"
          title={t('claims.unreadable.title')}
          message={`${t(`claims.unreadable.${problem}`)} ${t('claims.unreadable.anyway', { days: limits.reviewDays })}`}
        />
      )}
      {!problem && !refusedBecause && <ReadingStatus isReading={isReading} wasRead={prefill !== null} readerDownload={readerDownload} />}
      {tenants.error && !tenants.data && (
        <Banner
          tone="error"
          title={t('claims.form.noTenants')}
          message={tenants.error.message}
          action={{ label: t('common.retry'), onPress: tenants.refresh, isLoading: tenants.isRefreshing }}
        />
      )}
      <ClaimFields
        dates={dates}
        notes={otherMall ? { ...notes, tenantId: undefined } : notes}
        control={form.control}
        tenants={tenants.items}
        onFocus={setShownField}
      />
      <ClaimRules mallName={mall.name} claimsLeft={claimsLeft} />
      <ConfirmDialog
        isOpen={isDiscarding}
        title={t('claims.discardTitle')}
        message={t('claims.form.discardMessage')}
        confirm={{ label: t('claims.discard'), variant: 'danger', onPress: discard }}
        cancelLabel={t('claims.keep')}
        onClose={() => setIsDiscarding(false)}
      />
    </Screen>
  );
}
