import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../components/Banner';
import { Button } from '../components/Button';
import { useZodForm } from '../components/form/useZodForm';
import { Screen } from '../components/Screen';
import { profileSchema } from '../domain/members/member';
import { useUpdateMember } from '../hooks/account/useMember';
import { useSession } from '../hooks/account/useSession';
import { ProfileFields } from './account/ProfileFields';
import { Welcome } from './account/Welcome';

export function FirstProfileScreen() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const update = useUpdateMember();
  const form = useZodForm(profileSchema, { name: '', birthDate: null, interests: [] });
  const footer = (
    <>
      <ErrorBanner error={update.error} />
      <Button
        label={t('account.firstProfile.submit')}
        isLoading={update.isPending}
        onPress={form.handleSubmit(body => update.run({ body }))}
      />
    </>
  );
  return (
    <Screen hasTopInset footer={footer}>
      <Welcome title={t('account.firstProfile.title')} message={t('account.firstProfile.intro')} />
      <ProfileFields control={form.control} />
      <Button variant="text" size="small" label={t('account.firstProfile.otherAccount')} onPress={signOut} />
    </Screen>
  );
}
