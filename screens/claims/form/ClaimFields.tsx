import { useMemo, type ReactNode } from 'react';
import { useFormState, type Control } from 'react-hook-form';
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
import { type CheckedValues, type ClaimValues, doubtAbout, type ReadFieldName } from '../../../domain/claims/claimForm';
import type { Prefill } from '../../../domain/claims/reading';
import type { Tenant } from '../../../domain/malls/tenant';
import { useLimits } from '../../../hooks/programme/useProgramme';
import type { ClaimDraft } from '../../../repositories/claimRows';
import { Note } from './Note';

interface ClaimFieldsProps {
  control: Control<ClaimValues, unknown, CheckedValues>;
  draft: ClaimDraft;
  prefill: Prefill | null;
  tenants: Tenant[];
  dates: { earliest: string; latest: string };
  onFocus: (field: ReadFieldName) => void;
}

export function ClaimFields({ control, draft, prefill, tenants, dates, onFocus }: ClaimFieldsProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { reviewDays } = useLimits();
  const { isCramped } = useScreenSize();
  const { errors } = useFormState({ control });
  const { hasNoNumber } = draft.values;
  const options = useMemo(
    () => tenants.map(({ id, name, unit, category }) => ({ value: id, label: name, detail: unit, icon: CATEGORY_ICONS[category] })),
    [tenants]
  );

  const named = (name: ReadFieldName) => ({ control, name, label: t(`claims.field.${name}`) });
  function flagged(name: ReadFieldName, field: ReactNode, isHalf = false) {
    // An unreadable photo is explained once, not under every field.
    const doubt = errors[name] || prefill?.problem ? null : doubtAbout(name, prefill, draft.edited);
    return (
      <Stack gap="xs" style={isHalf && styles.half}>
        {field}
        {doubt && (
          <Note icon="warning-amber" color="warning">
            {t(`claims.form.${doubt}`)}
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
          <NumberField {...named('amountIdr')} isMoney maxLength={24} onFocus={() => onFocus('amountIdr')} />,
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
              onFocus={() => onFocus('receiptNo')}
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
