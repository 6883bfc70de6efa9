import { useTranslation } from 'react-i18next';
import { SegmentedTabs } from '../../components/SegmentedTabs';

export type DeskTab = 'queue' | 'decided' | 'summary';

interface DeskTabsProps {
  tab: DeskTab;
  waitingCount: number | undefined;
  onChange: (tab: DeskTab) => void;
}

export function DeskTabs({ tab, waitingCount, onChange }: DeskTabsProps) {
  const { t } = useTranslation();
  return (
    <SegmentedTabs<DeskTab>
      value={tab}
      onChange={onChange}
      options={[
        { value: 'queue', label: waitingCount ? t('review.tabs.queueOf', { count: waitingCount }) : t('review.tabs.queue') },
        { value: 'decided', label: t('review.tabs.decided') },
        { value: 'summary', label: t('review.tabs.summary') },
      ]}
    />
  );
}
