import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/form/Select';
import type { FieldProps } from '../../../components/form/useField';
import { TIERS } from '../../../domain/points/tiers';

export function MinTierField<Values extends FieldValues, Output>(props: Omit<FieldProps<Values, Output>, 'label'>) {
  const { t } = useTranslation();
  const options = TIERS.slice(1).map(tier => ({ value: tier, label: t(`promos.tiers.${tier}`) }));
  return <SelectField {...props} label={t('promos.editor.minTier')} placeholder={t('promos.tiers.silver')} options={options} isOptional />;
}
