import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { DateField } from '../../components/form/DateField';
import { FormSheet } from '../../components/form/FormSheet';
import { NumberField } from '../../components/form/NumberField';
import { SelectField } from '../../components/form/Select';
import { TextField } from '../../components/form/TextField';
import { useOnEdit } from '../../components/form/useOnEdit';
import { useZodForm } from '../../components/form/useZodForm';
import { Row } from '../../components/Stack';
import { useFormat } from '../../contexts/useFormat';
import { clockTimeSchema } from '../../domain/api/schemas';
import { claimableDates, duplicateKey } from '../../domain/claims/claim';
import { correctionsSchema } from '../../domain/claims/correction';
import { amountToApprove, type Approval, type ClaimCase } from '../../domain/claims/review';
import { formatRupiah } from '../../domain/common/money';
import { useTenants } from '../../hooks/directory/useTenants';
import { useMall } from '../../hooks/malls/useMall';
import { CasePhoto } from './CasePhoto';
import { useCaseEarning } from './useCaseEarning';

const formSchema = correctionsSchema.extend({ purchaseTime: clockTimeSchema.nullable() });
const PHOTO = { height: 240 };

interface CorrectionSheetProps {
  claim: ClaimCase;
  isPending: boolean;
  error: { message: string } | null;
  onApprove: (corrections: Approval) => Promise<void>;
  onEdit: () => void;
  onClose: () => void;
}

export function CorrectionSheet({ claim, isPending, error, onApprove, onEdit, onClose }: CorrectionSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { tenantId, purchaseDate, purchaseTime, reading } = claim;
  const amountIdr = amountToApprove(claim);
  const form = useZodForm(formSchema, { tenantId, purchaseDate, purchaseTime, amountIdr, receiptNo: claim.receiptNo ?? '' });
  useOnEdit(form, onEdit);
  const { control } = form;
  const values = useWatch({ control });
  const submit = form.handleSubmit(corrections => onApprove(corrections));
  const { earliest, latest } = claimableDates(claim.createdAt, useMall().zoneOf(claim.mallId), claim.terms);
  const { points, hangsOnTime } = useCaseEarning(claim, { ...values, amountIdr: Number(values.amountIdr) || 0 });
  const asksTime = hangsOnTime || claim.reviewReasons.includes('time_unread');
  const others = useTenants(claim.mallId).items.filter(({ id }) => id !== tenantId);
  const tenants = [{ id: tenantId, name: claim.tenantName }, ...others].map(({ id, name }) => ({ value: id, label: name }));

  const offer = (name: 'amountIdr' | 'receiptNo' | 'purchaseDate', value: string | number, shown: string) => (
    <Row>
      <Chip
        icon="document-scanner"
        label={t('review.useRead', { value: shown })}
        onPress={() => form.setValue(name, value, { shouldDirty: true })}
      />
    </Row>
  );
  const [readTotal, readDate, readNumbers] = [reading?.paidIdr ?? reading?.totalIdr, reading?.purchaseDate, reading?.receiptNos ?? []];
  const isNumberRead = readNumbers.some(number => duplicateKey(number) === duplicateKey(values.receiptNo ?? null));

  return (
    <FormSheet
      title={t('review.correctTitle')}
      confirm={{ label: t('review.approve', { count: points }), isLoading: isPending, onPress: submit }}
      error={error}
      hasTypedText={form.formState.isDirty}
      onClose={onClose}
    >
      {asksTime && claim.imageKey && <CasePhoto imageKey={claim.imageKey} hasShortcut={false} style={PHOTO} />}
      {asksTime && (
        <DateField
          control={control}
          name="purchaseTime"
          label={t('review.field.time')}
          hint={t('review.timeHint')}
          mode="time"
          isOptional
        />
      )}
      <NumberField isMoney control={control} name="amountIdr" label={t('review.field.total')} onSubmitEditing={() => void submit()} />
      {readTotal && readTotal !== values.amountIdr ? offer('amountIdr', readTotal, formatRupiah(readTotal)) : null}
      <SelectField control={control} name="tenantId" label={t('review.field.tenant')} options={tenants} />
      <TextField
        control={control}
        name="receiptNo"
        label={t('review.field.number')}
        hint={t('review.numberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => void submit()}
      />
      {readNumbers[0] && !isNumberRead ? offer('receiptNo', readNumbers[0], readNumbers[0]) : null}
      <DateField control={control} name="purchaseDate" label={t('review.field.date')} min={earliest} max={latest} />
      {readDate && readDate !== values.purchaseDate ? offer('purchaseDate', readDate, format.date(readDate)) : null}
    </FormSheet>
  );
}
