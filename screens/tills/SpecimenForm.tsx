import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { UnsavedGuard } from '../../components/form/UnsavedGuard';
import { useOnEdit } from '../../components/form/useOnEdit';
import { useZodForm } from '../../components/form/useZodForm';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { specimenFieldsSchema } from '../../domain/claims/tillTeaching';
import { type SpecimenPhoto, useSpecimenPrefill } from '../../hooks/tills/useSpecimenPhoto';
import { useAddSpecimen } from '../../hooks/tills/useTills';
import { MarkedPhoto } from '../claims/form/MarkedPhoto';
import { ReadingStatus } from '../claims/form/ReadingStatus';

interface SpecimenFormProps {
  tenantId: string;
  photo: SpecimenPhoto;
  readerDownload: number | null;
  onRetake: () => void;
  onDone: () => void;
}

export function SpecimenForm({ tenantId, photo, readerDownload, onRetake, onDone }: SpecimenFormProps) {
  const { t } = useTranslation();
  const prefill = useSpecimenPrefill(photo);
  const adding = useAddSpecimen();
  const [isOnNumber, setIsOnNumber] = useState(false);
  const form = useZodForm(specimenFieldsSchema, { receiptNo: '', purchaseDate: '' });
  const { control } = form;
  useOnEdit(form, adding.reset);

  useEffect(() => {
    for (const field of specimenFieldsSchema.keyof().options) {
      const read = prefill?.[field];
      if (read && !form.getValues(field)) form.setValue(field, read.value);
    }
  }, [form, prefill]);

  const save = form.handleSubmit(async body => {
    if ((await adding.run({ params: { id: tenantId }, body }, { image: photo.file })).ok) onDone();
  });

  const footer = (
    <>
      <ErrorBanner error={adding.error} />
      <Button label={t('tills.specimen.save')} isLoading={form.formState.isSubmitting} onPress={save} />
    </>
  );
  return (
    <Screen footer={footer}>
      <MarkedPhoto
        uri={photo.uri}
        aspectRatio={photo.width / photo.height}
        prefill={prefill ? { ...prefill, totalIdr: null } : null}
        shownField={isOnNumber ? 'receiptNo' : null}
        onRetake={onRetake}
        onDiscard={onDone}
      />
      <ReadingStatus isReading={prefill === undefined} wasRead={Boolean(prefill && !prefill.problem)} readerDownload={readerDownload} />
      <TextField
        control={control}
        name="receiptNo"
        label={t('claims.field.receiptNo')}
        autoCapitalize="characters"
        autoCorrect={false}
        onFocus={() => setIsOnNumber(true)}
      />
      <DateField isSpelledOut control={control} name="purchaseDate" label={t('claims.field.purchaseDate')} />
      <Text variant="small" color="textSecondary">
        {t('tills.specimen.hint')}
      </Text>
      <UnsavedGuard control={control} />
    </Screen>
  );
}
