import { useTranslation } from 'react-i18next';
import { Screen } from '../components/Screen';
import { useSession } from '../hooks/account/useSession';
import { useMall } from '../hooks/malls/useMall';
import { About } from './account/About';
import { DisplaySettings } from './account/DisplaySettings';
import { GuestCard } from './account/GuestCard';
import { MenuGroup } from './menu/MenuGroup';

export function MoreScreen() {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();
  const { hasPlan } = useMall().mall;
  return (
    <Screen>
      {!isSignedIn && <GuestCard />}
      <MenuGroup
        title={t('account.menu.membership')}
        destinations={['Profile', 'Dashboard', 'Rewards', 'Vouchers', 'DrawEntries', 'Inbox']}
      />
      <MenuGroup
        title={t('account.menu.visit')}
        destinations={['Directory', ...(hasPlan ? (['FloorPlan'] as const) : []), 'Events', 'MallInfo', 'MallPicker']}
      />
      <MenuGroup title={t('account.menu.settings')} destinations={['Tickets']} />
      <DisplaySettings />
      <About />
    </Screen>
  );
}
