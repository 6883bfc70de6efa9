import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { problemIn } from '../../../components/form/busyFields';
import { UnsavedGuard } from '../../../components/form/UnsavedGuard';
import { useOnEdit } from '../../../components/form/useOnEdit';
import { useStaleGuard } from '../../../components/form/useStaleGuard';
import { useZodForm } from '../../../components/form/useZodForm';
import { Screen } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useToast } from '../../../contexts/ToastContext';
import { hasEnded } from '../../../domain/common/period';
import { estimateInputSchema, type PromoInput, promoPhase, type PromoStatus, type StaffPromo } from '../../../domain/promos/promo';
import { recipeOf } from '../../../domain/promos/recipes';
import { useNow } from '../../../hooks/device/useNow';
import { useCreatePromo, useUpdatePromo } from '../../../hooks/promos/useStaffPromos';
import { Forecast, StaffSentence } from './Forecast';
import { AudienceFields, ContentFields, PlaceFields } from './PromoFields';
import { asStored, formValuesOf, type PromoForm, promoFormSchema } from './promoForm';
import { PromoPreview } from './PromoPreview';
import { RuleFields } from './RuleFields';
import { ScopeFields } from './ScopeFields';
import { Section } from './Section';

const SHARED = { flexGrow: 1 };

function ReadBack({ form: { control } }: { form: PromoForm }) {
  const { t } = useTranslation();
  const parsed = estimateInputSchema.safeParse(useWatch({ control })).data;
  const promo = parsed && asStored(parsed);
  return (
    <Section title={t('promos.forecast.title')}>
      {promo ? <StaffSentence promo={promo} /> : <Text color="textSecondary">{t('promos.forecast.unfinished')}</Text>}
      {promo && <Forecast promo={promo} />}
    </Section>
  );
}

/** `promo` is the one being changed, if there is one. */
export function PromoEditor({ start, promo }: { start: PromoInput; promo?: StaffPromo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const now = useNow();
  const form = useZodForm(promoFormSchema, start);
  const { known, guard } = useStaleGuard(form, promo, formValuesOf);
  const [create, update] = [useCreatePromo(), useUpdatePromo()];
  const [previewed, setPreviewed] = useState<PromoInput | null>(null);
  const [savingAs, setSavingAs] = useState<PromoStatus | null>(null);
  const [isAskingAboutDates, setIsAskingAboutDates] = useState(false);
  const pays = Boolean(useWatch({ control: form.control, name: 'earning' }));
  const isPublished = known?.status === 'published';

  const saveAs = (status: PromoStatus) =>
    form.handleSubmit(async input => {
      const isNewlyOver = status === 'published' && hasEnded(input, now) && !(known && promoPhase(known, now) === 'ended');
      if (isNewlyOver && !isAskingAboutDates) return setIsAskingAboutDates(true);
      if (savingAs) return;
      setIsAskingAboutDates(false);
      const body = { ...input, status };
      setSavingAs(status);
      const { ok } = await guard(was => (was ? update.run({ params: { id: was.id }, body: { ...body, was } }) : create.run({ body })));
      setSavingAs(null);
      if (!ok) return;
      const isLaunched = status === 'published' && !isPublished && !isNewlyOver;
      toast({ message: t(isLaunched ? 'promos.steps.publish.done' : 'common.saved'), tone: 'success' });
      navigation.goBack();
    });

  const problem = problemIn(form.formState.errors);
  useOnEdit(form, () => [create, update].forEach(action => action.reset()));
  const footer = (
    <>
      <ErrorBanner error={problem ? { message: t(problem) } : (create.error ?? update.error)} />
      <Row wrap>
        <Button variant="text" size="small" label={t('promos.preview.title')} onPress={form.handleSubmit(setPreviewed)} />
        {!isPublished && (
          <Button
            variant="secondary"
            size="small"
            style={SHARED}
            label={t('promos.editor.saveDraft')}
            isLoading={savingAs === 'draft'}
            onPress={saveAs('draft')}
          />
        )}
        <Button
          size="small"
          style={SHARED}
          label={t(isPublished ? 'common.save' : 'promos.steps.publish.action')}
          isLoading={savingAs === 'published'}
          onPress={saveAs('published')}
        />
      </Row>
    </>
  );
  return (
    <Screen footer={footer}>
      <ContentFields form={form} />
      <RuleFields form={form} recipe={recipeOf(known ?? start)} issuedHere={known?.collected ?? 0} />
      <PlaceFields form={form} />
      {pays && <ScopeFields form={form} />}
      <AudienceFields form={form} />
      <ReadBack form={form} />
      {previewed && <PromoPreview input={previewed} onClose={() => setPreviewed(null)} />}
      <ConfirmDialog
        isOpen={isAskingAboutDates}
        title={t('promos.over.question')}
        message={t(pays ? 'promos.over.pays' : 'promos.over.message')}
        confirm={{ label: t('promos.over.anyway'), variant: 'secondary', onPress: saveAs('published') }}
        cancelLabel={t('promos.over.change')}
        onClose={() => setIsAskingAboutDates(false)}
      />
      <UnsavedGuard control={form.control} />
    </Screen>
  );
}
