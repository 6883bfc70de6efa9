import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { UnsavedGuard } from '../../components/form/UnsavedGuard';
import { Screen } from '../../components/Screen';
import { useToast } from '../../contexts/ToastContext';
import type { ScreenProps } from '../../navigation/types';
import { ProfileFields } from '../account/ProfileFields';
import { useProfileForm } from '../account/useProfileForm';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { form, update, saveThen } = useProfileForm();
  const save = saveThen(() => {
    toast({ message: t('common.saved'), tone: 'success' });
    navigation.goBack();
  });
  const footer = (
    <>
      <ErrorBanner error={update.error} />
      <Button label={t('common.save')} isLoading={update.isPending} onPress={save} />
    </>
  );
  return (
    <Screen footer={footer}>
      <ProfileFields control={form.control} />
      <UnsavedGuard control={form.control} />
    </Screen>
  );
}
