import { useMemo, type ReactNode } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/form/DateField';
import { NumberField } from '../../../components/form/NumberField';
import { SelectField } from '../../../components/form/Select';
import { TextField } from '../../../components/form/TextField';
import { ToggleField } from '../../../components/form/Toggle';
import { CATEGORY_ICONS } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Stack';
import { makeStyles } from '../../../contexts/ThemeContext';
import { useScreenSize } from '../../../contexts/useScreenSize';
import { MAX_RECEIPT_NO_LENGTH } from '../../../domain/claims/claim';
import { type CheckedValues, type ClaimValues, type ReadFieldName } from '../../../domain/claims/claimForm';
import type { Tenant } from '../../../domain/malls/tenant';
import { useLimits } from '../../../hooks/programme/useProgramme';
import { Note } from './Note';

interface ClaimFieldsProps {
  control: Control<ClaimValues, unknown, CheckedValues>;
  /** What to look at again, under each field. */
  notes?: Partial<Record<ReadFieldName, string>>;
  tenants: Tenant[];
  dates: { earliest: string; latest: string };
  onFocus?: (field: ReadFieldName) => void;
}

export function ClaimFields({ control, notes = {}, tenants, dates, onFocus }: ClaimFieldsProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { reviewDays } = useLimits();
  const { isCramped } = useScreenSize();
  const { errors } = useFormState({ control });
  const hasNoNumber = useWatch({ control, name: 'hasNoNumber' });
  const options = useMemo(
    () => tenants.map(({ id, name, unit, category }) => ({ value: id, label: name, detail: unit, icon: CATEGORY_ICONS[category] })),
    [tenants]
  );

  const named = (name: ReadFieldName) => ({ control, name, label: t(`claims.field.${name}`) });
  function flagged(name: ReadFieldName, field: ReactNode, isHalf = false) {
    const note = errors[name] ? undefined : notes[name];
    return (
      <Stack gap="xs" style={isHalf && styles.half}>
        {field}
        {note && (
          <Note icon="warning-amber" color="warning">
            {note}
          </Note>
        )}
      </Stack>
    );
  }

  const Pair = isCramped ? Stack : Row;
  return (
    <>
      {flagged('tenantId', <SelectField {...named('tenantId')} options={options} placeholder={t('claims.form.chooseTenant')} />)}
      <Pair gap="md" align="stretch">
        {flagged(
          'amountIdr',
          <NumberField {...named('amountIdr')} isMoney maxLength={24} onFocus={() => onFocus?.('amountIdr')} />,
          !isCramped
        )}
        {flagged('purchaseDate', <DateField {...named('purchaseDate')} isSpelledOut min={dates.earliest} max={dates.latest} />, !isCramped)}
      </Pair>
      <Stack gap="none">
        {!hasNoNumber &&
          flagged(
            'receiptNo',
            <TextField
              {...named('receiptNo')}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              maxLength={MAX_RECEIPT_NO_LENGTH}
              onFocus={() => onFocus?.('receiptNo')}
            />
          )}
        <ToggleField
          control={control}
          name="hasNoNumber"
          kind="checkbox"
          label={t('claims.form.noNumber')}
          hint={hasNoNumber ? t('claims.form.noNumberHint', { days: reviewDays }) : undefined}
        />
      </Stack>
    </>
  );
}

const useStyles = makeStyles(() => ({ half: { flex: 1, minWidth: 0 } }));
