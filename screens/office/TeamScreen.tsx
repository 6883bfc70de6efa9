import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ResourceList } from '../../components/ResourceList';
import { SearchBar } from '../../components/SearchBar';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { createSearch } from '../../domain/common/search';
import type { TeamMember } from '../../domain/members/grant';
import { nameOf } from '../../domain/members/member';
import { useStaffMalls } from '../../hooks/malls/useMall';
import { useTeam } from '../../hooks/office/useTeam';
import { MallFilter } from '../review/MallFilter';
import { GrantSheet } from './GrantSheet';

export function TeamScreen() {
  const { t } = useTranslation();
  const malls = useStaffMalls();
  const [mallId, setMallId] = useState<string>();
  const [search, setSearch] = useState('');
  const [edited, setEdited] = useState<TeamMember | 'new' | null>(null);
  const team = useTeam(mallId);

  const postOf = (grant: TeamMember) =>
    [t(`common.staffRole.${grant.role}`), grant.tenantName, malls.length > 1 && malls.find(({ id }) => id === grant.mallId)?.name]
      .filter(Boolean)
      .join(' · ');
  const find = createSearch(team.items, grant => [grant.name, grant.email, grant.phone, postOf(grant)].join(' '));
  return (
    <>
      <ResourceList
        resource={team}
        items={find(search)}
        keyOf={grant => grant.id}
        header={
          <>
            <SearchBar label={t('office.team.search')} value={search} onChange={setSearch} />
            <MallFilter mallId={mallId} onChange={setMallId} />
          </>
        }
        footer={<Button icon="person-add" label={t('office.team.add')} onPress={() => setEdited('new')} />}
        empty={{ icon: 'search-off', title: t('common.noMatches') }}
        renderItem={grant => (
          <Card isFlush>
            <ListRow title={nameOf(grant)} subtitle={grant.name && (grant.email ?? grant.phone)} onPress={() => setEdited(grant)}>
              <Text variant="tag">{postOf(grant)}</Text>
              {grant.isSuspended && <StatusBadge tone="error" label={t('office.team.paused')} />}
            </ListRow>
          </Card>
        )}
      />
      {edited && <GrantSheet grant={edited === 'new' ? undefined : edited} onClose={() => setEdited(null)} />}
    </>
  );
}
