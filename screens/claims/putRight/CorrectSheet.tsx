import type { TFunction } from 'i18next';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/form/FormSheet';
import { useOnEdit } from '../../../components/form/useOnEdit';
import { useZodForm } from '../../../components/form/useZodForm';
import { Text } from '../../../components/Text';
import { claimableDates } from '../../../domain/claims/claim';
import { blockersOf, claimFormSchema, type ClaimValues, EMPTY_VALUES, READ_FIELDS } from '../../../domain/claims/claimForm';
import type { Corrections } from '../../../domain/claims/correction';
import { ownClaimOf, type Receipt } from '../../../domain/claims/receipt';
import { usePutRight } from '../../../hooks/claims/useReceipts';
import { useTenants } from '../../../hooks/directory/useTenants';
import { useMall } from '../../../hooks/malls/useMall';
import { useLimits } from '../../../hooks/programme/useProgramme';
import type { ApiError } from '../../../services/api/ApiError';
import { ClaimFields } from '../form/ClaimFields';
import { ruleFigures } from '../form/ClaimRules';
import { ReceiptPhoto } from '../ReceiptPhoto';
import { useReasons } from './useReasons';

/** "Already submitted" alone would leave the member with no way on. */
export const correctionFailure = (error: ApiError | null, t: TFunction) =>
  error?.code === 'already_submitted' ? { message: t(ownClaimOf(error) ? 'claims.putRight.takenByYou' : 'claims.putRight.taken') } : error;

function changesTo(receipt: Receipt, values: ClaimValues): Partial<ClaimValues> {
  const entered = { ...values, receiptNo: values.hasNoNumber ? '' : values.receiptNo };
  return Object.fromEntries(READ_FIELDS.filter(field => entered[field] !== (receipt[field] ?? '')).map(field => [field, entered[field]]));
}

export function CorrectSheet({ receipt, onClose }: { receipt: Receipt; onClose: () => void }) {
  const { t } = useTranslation();
  const limits = useLimits();
  const { id, mallId, tenantId, amountIdr, purchaseDate, receiptNo, createdAt, imageKey, correctionsLeft } = receipt;
  const zone = useMall().zoneOf(mallId);
  const tenants = useTenants(mallId).items;
  const correction = usePutRight('correct');
  const form = useZodForm(claimFormSchema, {
    tenantId,
    amountIdr,
    purchaseDate,
    receiptNo: receiptNo ?? '',
    hasNoNumber: receiptNo === null,
  });
  useOnEdit(form, correction.reset);

  const changes = changesTo(receipt, useWatch({ control: form.control }) as ClaimValues);
  const isChanged = Object.keys(changes).length > 0;
  const tenant = tenants.find(({ id }) => id === changes.tenantId);
  // What stays as it is has passed, on the claim's own terms.
  const [blocker] = blockersOf({ ...EMPTY_VALUES, ...changes }, tenant, createdAt, zone, limits);
  const notes = Object.fromEntries(
    useReasons(receipt).reasons.flatMap(({ field, text }) => (field && !(field in changes) ? [[field, text]] : []))
  );

  const send = form.handleSubmit(async checked => {
    await correction.run({ params: { id }, body: changesTo(receipt, checked) as Corrections });
  });

  return (
    <FormSheet
      title={t('claims.result.correct')}
      confirm={{
        label: t('claims.putRight.checkAgain'),
        isDisabled: !isChanged || blocker !== undefined,
        isLoading: correction.isPending,
        onPress: send,
      }}
      error={
        blocker
          ? { message: t(`claims.blocker.${blocker}`, { ...ruleFigures(limits), tenant: tenant?.name }) }
          : correctionFailure(correction.error, t)
      }
      hasTypedText={isChanged}
      onClose={onClose}
    >
      <Text variant="small" color="textSecondary">
        {t('claims.putRight.left', { count: correctionsLeft })}
      </Text>
      {imageKey && <ReceiptPhoto imageKey={imageKey} height={176} />}
      <ClaimFields control={form.control} notes={notes} tenants={tenants} dates={claimableDates(createdAt, zone, limits)} />
    </FormSheet>
  );
}
