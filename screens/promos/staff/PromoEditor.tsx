import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Divider } from '../../../components/Divider';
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

function useFinished({ control }: PromoForm) {
  const parsed = estimateInputSchema.safeParse(useWatch({ control })).data;
  return parsed && asStored(parsed);
}

function Sentence({ form }: { form: PromoForm }) {
  const { t } = useTranslation();
  const promo = useFinished(form);
  return promo ? <StaffSentence promo={promo} /> : <Text color="textSecondary">{t('promos.forecast.unfinished')}</Text>;
}

function ReadBack({ form }: { form: PromoForm }) {
  const { t } = useTranslation();
  const promo = useFinished(form);
  return (
    <Section title={t('promos.forecast.title')}>
      <Sentence form={form} />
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
  const [wasPublished] = useState(promo?.status === 'published');
  const [question, setQuestion] = useState<'over' | 'stopped' | null>(null);
  const pays = Boolean(useWatch({ control: form.control, name: 'earning' }));
  const isPublished = known?.status === 'published';

  const saveAs = (status: PromoStatus) =>
    form.handleSubmit(async input => {
      const isNewlyOver = status === 'published' && hasEnded(input, now) && !(known && promoPhase(known, now) === 'ended');
      const isRestarted = status === 'published' && wasPublished && !isPublished;
      if ((isRestarted || isNewlyOver) && !question) return setQuestion(isRestarted ? 'stopped' : 'over');
      if (savingAs) return;
      setQuestion(null);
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
      {/* Starts afresh on a colleague's rule, whose cap "once per member" would otherwise write over. */}
      <RuleFields key={JSON.stringify(known?.earning)} form={form} recipe={recipeOf(known ?? start)} issuedHere={known?.collected ?? 0}>
        <Divider />
        <Sentence form={form} />
      </RuleFields>
      <PlaceFields form={form} />
      {pays && <ScopeFields form={form} />}
      <AudienceFields form={form} />
      <ReadBack form={form} />
      {previewed && <PromoPreview input={previewed} onClose={() => setPreviewed(null)} />}
      <ConfirmDialog
        isOpen={question !== null}
        title={t(`promos.${question ?? 'over'}.question`)}
        message={t(question === 'stopped' ? 'promos.stopped.message' : pays ? 'promos.over.pays' : 'promos.over.message')}
        confirm={{ label: t('promos.over.anyway'), variant: 'secondary', onPress: saveAs('published') }}
        cancelLabel={question === 'over' ? t('promos.over.change') : undefined}
        onClose={() => setQuestion(null)}
      />
      <UnsavedGuard control={form.control} />
    </Screen>
  );
}
