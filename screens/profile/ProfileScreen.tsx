import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { useMemberResource } from '../../hooks/account/useMember';
import { useDataDownload } from '../../hooks/account/useProfile';
import type { ScreenProps } from '../../navigation/types';
import { DisplaySettings } from '../account/DisplaySettings';
import { SignOutButton } from '../account/SignOutButton';
import { ContactDialog } from './ContactDialog';
import { DeletionDialog } from './DeletionDialog';
import { NotificationPreferences } from './NotificationPreferences';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const resource = useMemberResource();
  const download = useDataDownload(t('profile.downloadName'));
  const [dialog, setDialog] = useState<'email' | 'phone' | 'deletion' | null>(null);
  const close = () => setDialog(null);
  return (
    <Screen resource={resource}>
      <ResourceView resource={resource}>
        {({ name, email, phone, notifPrefs }) => (
          <>
            <Card isFlush>
              <ListRow icon="person" title={name} subtitle={t('profile.edit')} onPress={() => navigation.navigate('EditProfile')} />
              <Divider />
              <ListRow icon="mail" title={t('profile.email')} subtitle={email ?? t('profile.notSet')} onPress={() => setDialog('email')} />
              <Divider />
              <ListRow icon="phone" title={t('profile.phone')} subtitle={phone ?? t('profile.notSet')} onPress={() => setDialog('phone')} />
            </Card>
            <NotificationPreferences saved={notifPrefs} />
          </>
        )}
      </ResourceView>
      <DisplaySettings />
      <SignOutButton />
      <Button variant="text" label={t('profile.download')} isLoading={download.isPending} onPress={download.run} />
      <Button variant="text" label={t('profile.deletion.action')} onPress={() => setDialog('deletion')} />
      {dialog === 'deletion' ? <DeletionDialog onClose={close} /> : dialog && <ContactDialog channel={dialog} onClose={close} />}
    </Screen>
  );
}
