import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { TwoPane } from '../../components/TwoPane';
import { type DecidedFilter, type QueueFilter, useDecidedClaims, useReviewQueue } from '../../hooks/review/useReviewDesk';
import type { ScreenProps } from '../../navigation/types';
import { CasePane } from './CasePane';
import { DecidedList, QueueList } from './ClaimLists';
import { type DeskTab, DeskTabs } from './DeskTabs';
import { MallFilter } from './MallFilter';
import { SummaryPane } from './SummaryPane';
import { useClaimStepping } from './useClaimStepping';

export function ReviewDeskScreen({ route }: ScreenProps<'ReviewDesk'>) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<DeskTab>('queue');
  const [mallId, setMallId] = useState<string>();
  const [queueFilter, setQueueFilter] = useState<QueueFilter>({});
  const [decidedFilter, setDecidedFilter] = useState<DecidedFilter>({});

  const queue = useReviewQueue({ ...queueFilter, mallId });
  const decided = useDecidedClaims(tab === 'decided' ? { ...decidedFilter, mallId } : null);
  const isQueue = tab === 'queue';
  const { claims, openId, nextId, open, moveOn } = useClaimStepping((isQueue ? queue : decided).items, {
    isQueue,
    linkedId: route.params?.id,
  });

  const thenClose =
    <Value,>(change: (value: Value) => void) =>
    (value: Value) => {
      change(value);
      open(null);
    };

  const header = (
    <>
      <DeskTabs tab={tab} waitingCount={queue.data?.counts.waiting} onChange={thenClose(setTab)} />
      <MallFilter mallId={mallId} onChange={thenClose(setMallId)} />
    </>
  );
  if (tab === 'summary') return <SummaryPane header={header} mallId={mallId} />;

  const shared = { header, claims, openId, onOpen: open };
  return (
    <TwoPane
      list={
        isQueue ? (
          <QueueList {...shared} resource={queue} filter={queueFilter} onFilter={thenClose(setQueueFilter)} />
        ) : (
          <DecidedList {...shared} resource={decided} filter={decidedFilter} onFilter={setDecidedFilter} />
        )
      }
      detail={openId && <CasePane key={openId} id={openId} nextId={nextId} onOpen={open} onDecided={moveOn} />}
      placeholder={<EmptyState icon="receipt-long" title={t('review.placeholder.title')} message={t('review.placeholder.message')} />}
    />
  );
}
