import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { UnsavedGuard } from '../../components/form/UnsavedGuard';
import { useStaleGuard } from '../../components/form/useStaleGuard';
import { useZodForm } from '../../components/form/useZodForm';
import { Screen } from '../../components/Screen';
import { useToast } from '../../contexts/ToastContext';
import { profileOf, profileSchema } from '../../domain/members/member';
import { useUpdateMember } from '../../hooks/account/useMember';
import { useSession } from '../../hooks/account/useSession';
import type { ScreenProps } from '../../navigation/types';
import { ProfileFields } from '../account/ProfileFields';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { member } = useSession();
  const update = useUpdateMember();
  const form = useZodForm(profileSchema, { name: member?.name, birthDate: member?.birthDate, interests: member?.interests });
  const { guard } = useStaleGuard(form, member && profileOf(member), profileOf);
  const save = form.handleSubmit(async profile => {
    if (!(await guard(was => update.run({ body: { ...profile, was } }))).ok) return;
    toast({ message: t('common.saved'), tone: 'success' });
    navigation.goBack();
  });
  return (
    <Screen footer={<Button label={t('common.save')} isLoading={update.isPending} onPress={save} />}>
      <ProfileFields control={form.control} />
      <ErrorBanner error={update.error} />
      <UnsavedGuard control={form.control} />
    </Screen>
  );
}
