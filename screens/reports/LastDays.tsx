import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/BarChart';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useFormat } from '../../contexts/useFormat';
import { sum } from '../../domain/common/sum';
import type { Today } from '../../domain/reports/reports';

const SERIES = ['claims', 'points'] as const;

export function LastDays({ days }: { days: NonNullable<Today['days']> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [series, setSeries] = useState<(typeof SERIES)[number]>('claims');
  return (
    <Card>
      <SegmentedTabs
        options={SERIES.map(value => ({ value, label: t(`reports.today.series.${value}`) }))}
        value={series}
        onChange={setSeries}
      />
      <DetailRow label={t('reports.today.lastDays', { count: days.length })}>{format.count(sum(days.map(day => day[series])))}</DetailRow>
      <BarChart
        groups={days.map(day => ({ key: day.date, label: format.date(day.date, 'ddd'), values: [day[series]] }))}
        colors={[series === 'claims' ? 'primary' : 'accent']}
        height={56}
        description={days.map(day => `${format.date(day.date, 'dddd')}: ${format.count(day[series])}`).join('. ')}
      />
    </Card>
  );
}
