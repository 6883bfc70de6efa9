import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Row, Stack } from '../../components/Stack';
import { useFormat } from '../../contexts/useFormat';
import type { ReportName } from '../../domain/api/reports';
import { nameOfPeriod } from '../../domain/common/namedPeriods';
import { dateIn } from '../../domain/common/time';
import type { Days } from '../../domain/reports/reports';
import { useNow } from '../../hooks/device/useNow';
import { useProgramme } from '../../hooks/programme/useProgramme';
import { useDownload } from '../../hooks/reports/useDownload';
import type { ReportFilter } from '../../hooks/reports/useReports';
import { MallFilter } from '../review/MallFilter';
import { PeriodSheet } from './PeriodSheet';

interface ReportControlsProps {
  report: ReportName;
  filter: ReportFilter;
  onChange: (filter: ReportFilter) => void;
}

/** A report's period, mall and download. */
export function ReportControls({ report, filter, onChange }: ReportControlsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isChoosing, setIsChoosing] = useState(false);
  const download = useDownload(report, filter);
  const today = dateIn(useNow(), useProgramme().timeZone);
  const name = nameOfPeriod(today, filter);

  function choose(days: Days) {
    setIsChoosing(false);
    onChange({ ...filter, ...days });
  }

  return (
    <Stack gap="none">
      <Row wrap gap="none" justify="space-between">
        <Chip
          icon="date-range"
          label={name ? t(`points.filter.periods.${name}`) : format.dates(filter)}
          onPress={() => setIsChoosing(true)}
        />
        <Button
          variant="text"
          size="small"
          icon="download"
          label={t('reports.download')}
          isLoading={download.isPending}
          onPress={download.run}
        />
      </Row>
      <MallFilter mallId={filter.mallId} onChange={mallId => onChange({ ...filter, mallId })} />
      {isChoosing && <PeriodSheet today={today} days={filter} onChoose={choose} onClose={() => setIsChoosing(false)} />}
    </Stack>
  );
}
