import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipScroller, type Option } from '../../components/Chip';
import { OptionSheet } from '../../components/form/Select';
import { ScreenPermission } from '../../contexts/ScreenPermission';
import { addDays, addMonths, dateIn } from '../../domain/common/time';
import { type HistoryFilter, STATUS_FILTERS } from '../../domain/points/history';
import { TXN_TYPES } from '../../domain/points/points';
import { monthOf } from '../../domain/points/pointsOutlook';
import { useMall, useStaffMalls } from '../../hooks/malls/useMall';
import { useProgramme } from '../../hooks/programme/useProgramme';

function FilterChip<Value extends string>(props: {
  label: string;
  options: Option<Value>[];
  value?: Value;
  onChange: (value?: Value) => void;
}) {
  const { label, options, value, onChange } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? label}
        icon={chosen ? 'check' : 'expand-more'}
        isSelected={Boolean(chosen)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | undefined>
        isOpen={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        options={[{ value: undefined, label: t('common.all') }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const PERIODS = ['thisMonth', 'lastMonth', 'threeMonths', 'thisYear', 'lastYear'] as const;

function periodsOn(today: string): Record<(typeof PERIODS)[number], Pick<HistoryFilter, 'from' | 'to'>> {
  const month = `${monthOf(today)}-01`;
  const year = `${today.slice(0, 4)}-01-01`;
  // Each ends on its own last day, which tells this month from this year in January.
  const span = (from: string, months: number) => ({ from, to: addDays(addMonths(from, months), -1) });
  return {
    thisMonth: span(month, 1),
    lastMonth: span(addMonths(month, -1), 1),
    threeMonths: span(addMonths(month, -2), 3),
    thisYear: span(year, 12),
    lastYear: span(addMonths(year, -12), 12),
  };
}

export function HistoryFilters({ filter, onChange }: { filter: HistoryFilter; onChange: (filter: HistoryFilter) => void }) {
  const { t } = useTranslation();
  const [allMalls, staffMalls] = [useMall().malls, useStaffMalls()];
  const malls = use(ScreenPermission) ? staffMalls : allMalls;
  const periods = periodsOn(dateIn(Date.now(), useProgramme().timeZone));
  // Only receipts have a status, so the two filters give way to each other.
  return (
    <ChipScroller>
      <FilterChip
        label={t('points.filter.type')}
        options={TXN_TYPES.map(value => ({ value, label: t(`points.filter.types.${value}`) }))}
        value={filter.type}
        onChange={type => onChange({ ...filter, type, status: type && type !== 'earn' ? undefined : filter.status })}
      />
      <FilterChip
        label={t('points.filter.status')}
        options={STATUS_FILTERS.map(value => ({ value, label: t(`points.filter.statuses.${value}`) }))}
        value={filter.status}
        onChange={status => onChange({ ...filter, status, type: status && filter.type !== 'earn' ? undefined : filter.type })}
      />
      <FilterChip
        label={t('points.filter.mall')}
        options={malls.map(({ id, name }) => ({ value: id, label: name }))}
        value={filter.mallId}
        onChange={mallId => onChange({ ...filter, mallId })}
      />
      <FilterChip
        label={t('points.filter.period')}
        options={PERIODS.map(value => ({ value, label: t(`points.filter.periods.${value}`) }))}
        value={PERIODS.find(name => periods[name].from === filter.from && periods[name].to === filter.to)}
        onChange={name => onChange({ ...filter, from: name && periods[name].from, to: name && periods[name].to })}
      />
    </ChipScroller>
  );
}
