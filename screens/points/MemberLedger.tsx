import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import type { HistoryEntry, HistoryFilter } from '../../domain/points/history';
import { useSession } from '../../hooks/account/useSession';
import { useMemberHistory, useStaffMember } from '../../hooks/points/useStaffMembers';
import { useProgramme } from '../../hooks/programme/useProgramme';
import { AdjustPoints } from './AdjustPoints';
import { HistoryList } from './HistoryList';
import { PointsCard } from './PointsCard';
import { StaffEntrySheet } from './StaffEntrySheet';

export function MemberLedger({ id }: { id: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useProgramme();
  const { memberId } = useSession();
  const [filter, setFilter] = useState<HistoryFilter>({});
  const [opened, setOpened] = useState<HistoryEntry | null>(null);
  const member = useStaffMember(id).data;
  const history = useMemberHistory(id, filter);

  const intro = member && (
    <>
      <Stack gap="none">
        <Text variant="title" role="heading">
          {member.name || t('points.staff.unnamed')}
        </Text>
        <Text variant="small" color="textSecondary" selectable>
          {[member.phone, member.email, t('points.staff.joined', { date: format.dateIn(member.createdAt, timeZone) })]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Stack>
      <PointsCard summary={member} />
      {member.id === memberId ? <Banner message={t('points.staff.own')} /> : <AdjustPoints member={member} />}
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
