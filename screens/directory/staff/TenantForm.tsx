import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { problemIn } from '../../../components/form/busyFields';
import { useCategoryOptions } from '../../../components/form/ChipsField';
import { ImageField } from '../../../components/form/ImageField';
import { SelectField } from '../../../components/form/Select';
import { TextField } from '../../../components/form/TextField';
import { ToggleField } from '../../../components/form/Toggle';
import { UnsavedGuard } from '../../../components/form/UnsavedGuard';
import { useStaleGuard } from '../../../components/form/useStaleGuard';
import { useZodForm } from '../../../components/form/useZodForm';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { useToast } from '../../../contexts/ToastContext';
import type { Mall } from '../../../domain/malls/mall';
import { EARNS_ON, type StaffTenant } from '../../../domain/malls/tenant';
import { useCreateTenant, useUpdateTenant } from '../../../hooks/directory/useTenants';
import { TillsLink } from '../../tills/TillsLink';
import { useFloorOptions } from '../useFloorOptions';
import { HoursField } from './HoursField';
import { formValuesOf, tenantFormSchema } from './tenantFormValues';
import { UnitField } from './UnitField';

export function TenantForm({ mall, tenant, onSaved }: { mall: Mall; tenant: StaffTenant | undefined; onSaved: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useZodForm(tenantFormSchema, formValuesOf(tenant));
  const { known, guard } = useStaleGuard(form, tenant, formValuesOf);
  const { control, handleSubmit, formState } = form;
  const [create, update] = [useCreateTenant(), useUpdateTenant()];
  const earnsOn = useWatch({ control, name: 'earnsOn' });
  const earningOptions = EARNS_ON.map(value => ({
    value,
    label: t(`directory.editor.earning.${value}`),
    detail: t(`directory.editor.earningHint.${value}`),
  }));
  const problem = problemIn(formState.errors);

  const save = handleSubmit(async values => {
    const { isArchived: _isArchived, ...fields } = values;
    const { ok, error } = await guard(was =>
      was ? update.run({ params: { id: was.id }, body: { ...values, was } }) : create.run({ body: { ...fields, mallId: mall.id } })
    );
    if (error?.code === 'unit_taken') {
      [create, update].forEach(action => action.reset());
      form.setError('unit', { message: error.message }, { shouldFocus: true });
    }
    if (!ok) return;
    toast({ message: t('common.saved'), tone: 'success' });
    onSaved();
  });

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={problem ? { message: t(problem) } : (create.error ?? update.error)} />
          <Button label={t('common.save')} isLoading={formState.isSubmitting} onPress={save} />
        </>
      }
    >
      <SectionHeader title={mall.name} />
      {tenant && <TillsLink tenant={tenant} />}
      <TextField control={control} name="name" label={t('directory.editor.name')} autoCapitalize="words" />
      <SelectField control={control} name="category" label={t('directory.category')} options={useCategoryOptions()} />
      <SelectField control={control} name="floor" label={t('directory.floor')} options={useFloorOptions(mall.floors)} />
      <UnitField control={control} mall={mall} tenant={known} mayBeSaved={Boolean(create.error?.mayBeDone)} />
      <TextField control={control} name="description" label={t('directory.editor.description')} isOptional multiline />
      <ImageField control={control} name="logoKey" kind="logo" label={t('directory.editor.logo')} isOptional />
      <HoursField control={control} zone={mall.timeZone} />
      <SectionHeader title={t('directory.editor.receipts')} />
      <SelectField
        control={control}
        name="earnsOn"
        label={t('directory.editor.earnsOn')}
        hint={t(`directory.editor.earningHint.${earnsOn}`)}
        options={earningOptions}
      />
      <TextField
        control={control}
        name="aliases"
        label={t('directory.editor.aliases')}
        hint={t('directory.editor.aliasesHint')}
        isOptional
        multiline
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="outletText"
        label={t('directory.editor.outletText')}
        hint={t('directory.editor.outletTextHint')}
        isOptional
        isNullable
        autoCorrect={false}
      />
      {tenant && (
        <ToggleField control={control} name="isArchived" label={t('directory.editor.archived')} hint={t('directory.editor.archivedHint')} />
      )}
      <UnsavedGuard control={control} />
    </Screen>
  );
}
