import { useTranslation } from 'react-i18next';
import { Screen } from '../components/Screen';
import { Row } from '../components/Stack';
import { StatusBadge } from '../components/StatusBadge';
import { useSession } from '../hooks/account/useSession';
import { useMall } from '../hooks/malls/useMall';
import { MenuGroup } from './menu/MenuGroup';
import { TodayPanel } from './reports/TodayPanel';

export function StaffScreen() {
  const { t } = useTranslation();
  const { malls } = useMall();
  const grants = useSession().member?.grants ?? [];
  return (
    <Screen>
      <Row wrap>
        {grants.map(({ mallId, role }) => (
          <StatusBadge
            key={mallId}
            tone="info"
            icon="place"
            label={`${malls.find(({ id }) => id === mallId)?.name} · ${t(`common.staffRole.${role}`)}`}
          />
        ))}
      </Row>
      <TodayPanel />
      <MenuGroup
        title={t('account.menu.desk')}
        destinations={[
          'ReviewDesk',
          'StaffConfirmations',
          'StaffRedeem',
          'StaffVoucherUses',
          'StaffMembers',
          'WorthALook',
          'StaffAllTills',
          'StaffTickets',
        ]}
      />
      <MenuGroup
        title={t('account.menu.content')}
        destinations={['StaffPromos', 'StaffVoucherTemplates', 'StaffRewards', 'StaffEvents', 'StaffTenants', 'StaffNews']}
      />
      <MenuGroup title={t('account.menu.office')} destinations={['StaffReports', 'StaffAudit', 'StaffTeam']} />
    </Screen>
  );
}
