import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/Chip';
import { DetailRow } from '../../components/DetailRow';
import { EmptyState } from '../../components/EmptyState';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import { MINUTE_MS } from '../../domain/common/time';
import { useReviewSummary } from '../../hooks/review/useReviewDesk';
import { AutomaticShare } from './AutomaticShare';
import { useDuration } from './useDuration';

const PERIODS = [7, 30, 90];
const REASONS_SHOWN = 3;

export function SummaryPane({ header, mallId }: { header: ReactNode; mallId?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const duration = useDuration();
  const [days, setDays] = useState(30);
  const summary = useReviewSummary(mallId, days);
  const periods = PERIODS.map(count => ({ value: count, label: t('review.days', { count }) }));
  return (
    <Screen header={header} resource={summary}>
      <ChipRow label={t('review.summary.period')} options={periods} value={days} onChange={setDays} />
      <ResourceView resource={summary}>
        {({ claims, autoApproved, corrected, withdrawn, decidedByStaff, decidedLate, medianDecisionMinutes, tenants }) =>
          claims === 0 ? (
            <EmptyState icon="insights" title={t('review.empty.summary.title')} message={t('review.empty.summary.message')} />
          ) : (
            <>
              <AutomaticShare title={t('review.summary.automatic')} claims={claims} autoApproved={autoApproved} />
              <Card>
                <Text variant="label">{t('review.summary.time')}</Text>
                <Text variant="display">{medianDecisionMinutes === null ? '–' : duration(medianDecisionMinutes * MINUTE_MS)}</Text>
                <DetailRow label={t('review.summary.byStaff')}>{format.count(decidedByStaff)}</DetailRow>
                <DetailRow label={t('review.summary.late')}>{format.count(decidedLate)}</DetailRow>
                <DetailRow label={t('review.summary.corrected')}>{format.count(corrected)}</DetailRow>
                <DetailRow label={t('review.summary.withdrawn')}>{format.count(withdrawn)}</DetailRow>
              </Card>
              {tenants.length > 0 && <SectionHeader title={t('review.summary.byTenant')} />}
              {tenants.map(({ tenantId, tenantName, reviewed, reasons }) => (
                <Card key={tenantId}>
                  <Text variant="strong">
                    {tenantName} · {t('review.summary.reviewed', { count: reviewed })}
                  </Text>
                  {reasons.slice(0, REASONS_SHOWN).map(({ reason, count }) => (
                    <DetailRow key={reason} label={t(`review.reason.${reason}`)}>
                      {format.count(count)}
                    </DetailRow>
                  ))}
                </Card>
              ))}
            </>
          )
        }
      </ResourceView>
    </Screen>
  );
}
