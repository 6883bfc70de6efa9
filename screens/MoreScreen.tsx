import { useTranslation } from 'react-i18next';
import { Screen } from '../components/Screen';
import { useSession } from '../hooks/account/useSession';
import { About } from './account/About';
import { DisplaySettings } from './account/DisplaySettings';
import { GuestCard } from './account/GuestCard';
import { MenuGroup } from './menu/MenuGroup';

export function MoreScreen() {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();
  return (
    <Screen>
      {!isSignedIn && <GuestCard />}
      <MenuGroup
        title={t('account.menu.membership')}
        destinations={['Profile', 'Dashboard', 'Rewards', 'Vouchers', 'DrawEntries', 'Inbox']}
      />
      <MenuGroup title={t('account.menu.visit')} destinations={['Directory', 'FloorPlan', 'Events', 'MallPicker']} />
      <MenuGroup title={t('account.menu.settings')} destinations={['Tickets']} />
      <DisplaySettings />
      <About />
    </Screen>
  );
}
