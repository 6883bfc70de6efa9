import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../components/Banner';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { useSession } from '../hooks/account/useSession';
import { ProfileFields } from './account/ProfileFields';
import { useProfileForm } from './account/useProfileForm';
import { Welcome } from './account/Welcome';

export function FirstProfileScreen() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { form, update, saveThen } = useProfileForm();
  const footer = (
    <>
      <ErrorBanner error={update.error} />
      <Button label={t('account.firstProfile.submit')} isLoading={update.isPending} onPress={saveThen()} />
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
