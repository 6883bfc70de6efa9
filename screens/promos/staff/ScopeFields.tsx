import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, useCategoryOptions } from '../../../components/form/ChipsField';
import { DateField } from '../../../components/form/DateField';
import { MultiSelectField } from '../../../components/form/MultiSelectField';
import { NumberField } from '../../../components/form/NumberField';
import { Toggle } from '../../../components/form/Toggle';
import { useFormat } from '../../../contexts/useFormat';
import { useTenantOptions } from '../../directory/useTenantOptions';
import type { PromoForm } from './promoForm';
import { Section } from './Section';

const WEEK = [1, 2, 3, 4, 5, 6, 0];
const USUAL_HOURS = { from: '20:00', to: '22:00' };

/** Which receipts count. */
export function ScopeFields({ form: { control, setValue } }: { form: PromoForm }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [mallIds, scope] = useWatch({ control, name: ['mallIds', 'scope'] });
  const { categories = [], tenantIds = [], excludedTenantIds = [], hours } = scope ?? {};
  const tenants = useTenantOptions(mallIds, [...tenantIds, ...excludedTenantIds]);
  const limitHours = (isLimited: boolean) => setValue('scope', { ...scope, hours: isLimited ? USUAL_HOURS : null }, { shouldDirty: true });
  return (
    <Section title={t('promos.scope.title')}>
      <ChipsField
        control={control}
        name="scope.categories"
        label={t('promos.scope.categories')}
        hint={t('promos.scope.categoriesHint')}
        options={useCategoryOptions()}
        isOptional
      />
      <MultiSelectField
        control={control}
        name="scope.tenantIds"
        label={t(categories.length > 0 ? 'promos.scope.moreTenants' : 'promos.scope.tenants')}
        placeholder={t(categories.length > 0 ? 'common.none' : 'promos.scope.allTenants')}
        options={tenants}
        isOptional
      />
      <MultiSelectField
        control={control}
        name="scope.excludedTenantIds"
        label={t('promos.scope.except')}
        placeholder={t('common.none')}
        options={tenants}
        isOptional
      />
      <NumberField control={control} name="earning.minAmountIdr" label={t('promos.scope.minAmount')} isMoney isOptional />
      <ChipsField
        control={control}
        name="scope.weekdays"
        label={t('promos.scope.weekdays')}
        hint={t('promos.scope.weekdaysHint')}
        options={WEEK.map(value => ({ value, label: format.weekday(value, 'ddd') }))}
        isOptional
      />
      <Toggle label={t('promos.scope.hours')} hint={t('promos.scope.hoursHint')} value={Boolean(hours)} onChange={limitHours} />
      {hours && (
        <>
          <DateField control={control} name="scope.hours.from" label={t('promos.scope.from')} mode="time" />
          <DateField control={control} name="scope.hours.to" label={t('promos.scope.to')} mode="time" />
        </>
      )}
    </Section>
  );
}
