import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { UnsavedGuard } from '../../../components/form/UnsavedGuard';
import { useOnEdit } from '../../../components/form/useOnEdit';
import { useZodForm } from '../../../components/form/useZodForm';
import { ResourceView } from '../../../components/ResourceView';
import { Screen } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { useToast } from '../../../contexts/ToastContext';
import { addDays, dateIn, instantAt } from '../../../domain/common/time';
import type { Mall } from '../../../domain/malls/mall';
import { type PromoInput, promoInputSchema, type PromoStatus, type StaffPromo } from '../../../domain/promos/promo';
import { useWorkMall } from '../../../hooks/malls/useWorkMall';
import { useCreatePromo, useStaffPromo, useUpdatePromo } from '../../../hooks/promos/useStaffPromos';
import type { ScreenProps } from '../../../navigation/types';
import { PromoFields } from './PromoFields';
import { PromoPreview } from './PromoPreview';

const USUAL_DAYS = 14;
const SHARED = { flexGrow: 1 };

function blankPromo({ id, timeZone }: Mall): PromoInput {
  const today = dateIn(Date.now(), timeZone);
  const startsAt = instantAt(today, '00:00', timeZone).toISOString();
  const endsAt = instantAt(addDays(today, USUAL_DAYS), '23:59:59', timeZone).toISOString();
  return { mallIds: [id], title: '', body: '', memberOnly: true, featured: false, startsAt, endsAt };
}

function PromoEditor({ promo }: { promo?: StaffPromo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const workMall = useWorkMall();
  const form = useZodForm(promoInputSchema, promo ?? blankPromo(workMall));
  const [create, update] = [useCreatePromo(), useUpdatePromo()];
  const [previewed, setPreviewed] = useState<PromoInput | null>(null);
  const [savingAs, setSavingAs] = useState<PromoStatus | null>(null);
  const isPublished = promo?.status === 'published';

  const saveAs = (status: PromoStatus) =>
    form.handleSubmit(async input => {
      if (savingAs) return;
      const body = { ...input, status };
      setSavingAs(status);
      const { ok } = await (promo ? update.run({ params: { id: promo.id }, body }) : create.run({ body }));
      setSavingAs(null);
      if (!ok) return;
      toast({ message: t(status === 'published' && !isPublished ? 'promos.steps.publish.done' : 'common.saved'), tone: 'success' });
      navigation.goBack();
    });

  const { isSubmitted, errors } = form.formState;
  useOnEdit(form, () => [create, update].forEach(action => action.reset()));
  const unfinished = isSubmitted && Object.keys(errors).length > 0 ? { message: t('promos.editor.unfinished') } : null;
  const footer = (
    <>
      <ErrorBanner error={unfinished ?? create.error ?? update.error} />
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
      <PromoFields form={form} />
      {previewed && <PromoPreview input={previewed} onClose={() => setPreviewed(null)} />}
      <UnsavedGuard control={form.control} />
    </Screen>
  );
}

export function PromoEditorScreen({ route }: ScreenProps<'StaffPromoEditor'>) {
  const id = route.params?.id;
  const promo = useStaffPromo(id);
  if (!id || promo.data) return <PromoEditor key={id} promo={promo.data} />;
  return (
    <Screen>
      <ResourceView resource={promo}>{() => null}</ResourceView>
    </Screen>
  );
}
