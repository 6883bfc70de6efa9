import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { HistoryEntry, HistoryFilter } from '../../domain/points/history';
import { useSession } from '../../hooks/account/useSession';
import { useMemberHistory, useStaffMember } from '../../hooks/points/useStaffMembers';
import { WaitingNotice } from '../office/WaitingNotice';
import { Suspension } from '../oversight/Suspension';
import { AdjustPoints } from './AdjustPoints';
import { HistoryList } from './HistoryList';
import { MemberHeading } from './MemberHeading';
import { PointsCard } from './PointsCard';
import { StaffEntrySheet } from './StaffEntrySheet';

export function MemberLedger({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { memberId } = useSession();
  const [filter, setFilter] = useState<HistoryFilter>({});
  const [opened, setOpened] = useState<HistoryEntry | null>(null);
  const member = useStaffMember(id).data;
  const history = useMemberHistory(id, filter);

  const intro = member && (
    <>
      <MemberHeading member={member} />
      {member.suspension && <Suspension member={member} />}
      <PointsCard summary={member} />
      <WaitingNotice memberId={member.id} />
      {member.id === memberId ? <Banner message={t('points.staff.own')} /> : <AdjustPoints member={member} />}
      <Card isFlush>
        <ListRow icon="person-search" title={t('oversight.check')} onPress={() => navigation.navigate('StaffPerson', { id })} />
        {id !== memberId && (
          <ListRow
            icon="manage-accounts"
            title={t('office.account.open')}
            onPress={() => navigation.navigate('StaffMemberAccount', { id })}
          />
        )}
      </Card>
    </>
  );

  return (
    <>
      <HistoryList
        history={history}
        filter={filter}
        onFilter={setFilter}
        onOpen={setOpened}
        intro={intro}
        empty={{ icon: 'receipt-long', title: t('points.staff.noHistory') }}
      />
      {opened && <StaffEntrySheet entry={opened} isOwn={id === memberId} onClose={() => setOpened(null)} />}
    </>
  );
}
