import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../components/Chip';
import type { EmptyStateProps } from '../../components/EmptyState';
import { ResourceList } from '../../components/ResourceList';
import { SearchBar } from '../../components/SearchBar';
import type { ReviewReason } from '../../domain/claims/reading';
import type { StaffReceipt } from '../../domain/claims/review';
import type { PagedResource } from '../../hooks/data/useResource';
import type { DecidedFilter, QueueFilter, useReviewQueue } from '../../hooks/review/useReviewDesk';
import { ClaimCard } from './ClaimCard';

interface ListProps {
  header: ReactNode;
  resource: PagedResource<StaffReceipt>;
  claims: StaffReceipt[];
  openId: string | null;
  onOpen: (id: string) => void;
}

interface Filtering<Filter> {
  filter: Filter;
  onFilter: (filter: Filter) => void;
}

function ClaimList({ header, claims, openId, onOpen, children, ...list }: ListProps & { empty: EmptyStateProps; children: ReactNode }) {
  return (
    <ResourceList
      {...list}
      header={
        <>
          {header}
          {children}
        </>
      }
      items={claims}
      keyOf={({ id }) => id}
      renderItem={claim => <ClaimCard claim={claim} isSelected={claim.id === openId} onPress={() => onOpen(claim.id)} />}
    />
  );
}

export function QueueList({
  filter,
  onFilter,
  ...list
}: ListProps & Filtering<QueueFilter> & { resource: ReturnType<typeof useReviewQueue> }) {
  const { t } = useTranslation();
  const { overdue = 0, reasons = [] } = list.resource.data?.counts ?? {};
  const chosen = filter.isOverdue ? 'overdue' : (filter.reason ?? 'all');
  const isChosenGone = filter.reason && !reasons.some(({ reason }) => reason === filter.reason);
  const counted = filter.reason && isChosenGone ? [...reasons, { reason: filter.reason, count: 0 }] : reasons;
  const words = chosen === 'all' ? 'queue' : 'filtered';
  return (
    <ClaimList {...list} empty={{ icon: 'task-alt', title: t(`review.empty.${words}.title`), message: t(`review.empty.${words}.message`) }}>
      <ChipRow<ReviewReason | 'all' | 'overdue'>
        label={t('review.filter.show')}
        value={chosen}
        onChange={value => onFilter(value === 'all' ? {} : value === 'overdue' ? { isOverdue: true } : { reason: value })}
        options={[
          { value: 'all', label: t('common.all') },
          { value: 'overdue', label: `${t('review.overdue')} · ${overdue}` },
          ...counted.map(({ reason, count }) => ({ value: reason, label: `${t(`review.reason.${reason}`)} · ${count}` })),
        ]}
      />
    </ClaimList>
  );
}

export function DecidedList({ filter, onFilter, ...list }: ListProps & Filtering<DecidedFilter>) {
  const { t } = useTranslation();
  return (
    <ClaimList {...list} empty={{ icon: 'search-off', title: t('review.empty.decided.title'), message: t('review.empty.decided.message') }}>
      <SearchBar label={t('review.search')} value={filter.q ?? ''} onChange={q => onFilter({ ...filter, q })} />
      <ChipRow<DecidedFilter['outcome']>
        label={t('review.filter.show')}
        value={filter.outcome}
        onChange={outcome => onFilter({ ...filter, outcome })}
        options={[
          { value: undefined, label: t('common.all') },
          { value: 'approved', label: t('review.status.approved') },
          { value: 'rejected', label: t('review.status.rejected') },
        ]}
      />
    </ClaimList>
  );
}
