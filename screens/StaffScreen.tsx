import { useTranslation } from 'react-i18next';
import { Screen } from '../components/Screen';
import { Row } from '../components/Stack';
import { StatusBadge } from '../components/StatusBadge';
import { useStaffMalls } from '../hooks/malls/useMall';
import { MenuGroup } from './menu/MenuGroup';

export function StaffScreen() {
  const { t } = useTranslation();
  const malls = useStaffMalls();
  return (
    <Screen>
      <Row wrap>
        {malls.map(mall => (
          <StatusBadge key={mall.id} tone="info" icon="place" label={mall.name} />
        ))}
      </Row>
      <MenuGroup
        title={t('account.menu.desk')}
        destinations={['ReviewDesk', 'StaffRedeem', 'StaffMembers', 'WorthALook', 'StaffTickets']}
      />
      <MenuGroup
        title={t('account.menu.content')}
        destinations={['StaffPromos', 'StaffVoucherTemplates', 'StaffRewards', 'StaffEvents', 'StaffTenants', 'StaffNews']}
      />
    </Screen>
  );
}
