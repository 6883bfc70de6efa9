import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ResourceList } from '../../components/ResourceList';
import { SearchBar } from '../../components/SearchBar';
import { Text } from '../../components/Text';
import { TwoPane } from '../../components/TwoPane';
import { useScreenSize } from '../../contexts/useScreenSize';
import { useMemberSearch } from '../../hooks/points/useStaffMembers';
import { MemberLedger } from './MemberLedger';

export function StaffMembersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fitsTwoPanes } = useScreenSize();
  const [typed, setTyped] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const search = useMemberSearch(typed);

  const list = (
    <ResourceList
      resource={search}
      items={search.items}
      keyOf={member => member.id}
      header={<SearchBar autoFocus label={t('points.staff.search')} value={typed} onChange={setTyped} />}
      empty={{
        icon: 'person-search',
        title: t(search.isSearching ? 'points.staff.noneTitle' : 'points.staff.findTitle'),
        message: t('points.staff.findMessage'),
      }}
      renderItem={({ id, name, phone, email, tier, balance }) => (
        <Card isFlush isSelected={fitsTwoPanes && id === selectedId}>
          <ListRow
            icon="person"
            title={name || t('points.staff.unnamed')}
            subtitle={[phone, email].filter(Boolean).join(' · ')}
            onPress={() => (fitsTwoPanes ? setSelectedId(id) : navigation.navigate('StaffMember', { id }))}
          >
            <Text variant="tag">{`${t(`common.tier.${tier}`)} · ${t('common.points', { count: balance })}`}</Text>
          </ListRow>
        </Card>
      )}
    />
  );

  return (
    <TwoPane
      list={list}
      detail={fitsTwoPanes && selectedId && <MemberLedger key={selectedId} id={selectedId} />}
      placeholder={<EmptyState icon="badge" tone="neutral" title={t('points.staff.choose')} />}
    />
  );
}
