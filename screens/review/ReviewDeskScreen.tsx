import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { TwoPane } from '../../components/TwoPane';
import { useResponsive } from '../../contexts/useResponsive';
import type { StaffReceipt } from '../../domain/claims/review';
import { useShortcuts } from '../../hooks/device/useShortcuts';
import { type DecidedFilter, type QueueFilter, useDecidedClaims, useReviewQueue } from '../../hooks/review/useReviewDesk';
import type { ScreenProps } from '../../navigation/types';
import { CasePane } from './CasePane';
import { DecidedList, QueueList } from './ClaimLists';
import { MallFilter } from './MallFilter';
import { SummaryPane } from './SummaryPane';

type Tab = 'queue' | 'decided' | 'summary';

export function ReviewDeskScreen({ route }: ScreenProps<'ReviewDesk'>) {
  const { t } = useTranslation();
  const { isWide } = useResponsive();
  const [tab, setTab] = useState<Tab>('queue');
  const [mallId, setMallId] = useState<string>();
  const [queueFilter, setQueueFilter] = useState<QueueFilter>({});
  const [decidedFilter, setDecidedFilter] = useState<DecidedFilter>({});
  const [openId, setOpenId] = useState(route.params?.id ?? null);
  // These leave the queue at once, without waiting for it to be fetched again.
  const [decidedIds, setDecidedIds] = useState<string[]>([]);

  const queue = useReviewQueue({ ...queueFilter, mallId });
  const decided = useDecidedClaims(tab === 'decided' ? { ...decidedFilter, mallId } : null);
  const claims = tab === 'queue' ? queue.items.filter(({ id }) => !decidedIds.includes(id)) : decided.items;
  const place = claims.findIndex(({ id }) => id === openId);
  const nextToDecide = [...claims.slice(place + 1), ...claims].find(({ id, isOwn }) => id !== openId && !isOwn);

  // Once open, a claim stays until the reviewer moves on, however the queue changes meanwhile.
  if (isWide && tab === 'queue' && openId === null && nextToDecide) setOpenId(nextToDecide.id);

  const step = (by: number) => setOpenId(claims[place + by]?.id ?? openId);
  useShortcuts({ j: () => step(1), k: () => step(-1) });
  usePreventRemove(!isWide && openId !== null && openId !== route.params?.id, () => setOpenId(null));

  const thenClose =
    <Value,>(change: (value: Value) => void) =>
    (value: Value) => {
      change(value);
      setOpenId(null);
    };

  function moveOn({ id }: StaffReceipt) {
    setDecidedIds(ids => [...ids, id]);
    if (tab === 'queue') setOpenId(shown => (shown === id ? (nextToDecide?.id ?? null) : shown));
  }

  const waiting = queue.data?.counts.waiting;
  const header = (
    <>
      <SegmentedTabs<Tab>
        value={tab}
        onChange={thenClose(setTab)}
        options={[
          { value: 'queue', label: waiting ? t('review.tabs.queueOf', { count: waiting }) : t('review.tabs.queue') },
          { value: 'decided', label: t('review.tabs.decided') },
          { value: 'summary', label: t('review.tabs.summary') },
        ]}
      />
      <MallFilter mallId={mallId} onChange={thenClose(setMallId)} />
    </>
  );
  if (tab === 'summary') return <SummaryPane header={header} mallId={mallId} />;

  const shared = { header, claims, openId, onOpen: setOpenId };
  return (
    <TwoPane
      list={
        tab === 'queue' ? (
          <QueueList {...shared} resource={queue} filter={queueFilter} onFilter={thenClose(setQueueFilter)} />
        ) : (
          <DecidedList {...shared} resource={decided} filter={decidedFilter} onFilter={setDecidedFilter} />
        )
      }
      detail={openId && <CasePane key={openId} id={openId} nextId={nextToDecide?.id} onOpen={setOpenId} onDecided={moveOn} />}
      placeholder={<EmptyState icon="receipt-long" title={t('review.placeholder.title')} message={t('review.placeholder.message')} />}
    />
  );
}
