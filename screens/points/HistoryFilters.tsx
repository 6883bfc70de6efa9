import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipScroller, type Option } from '../../components/Chip';
import { OptionSheet } from '../../components/form/Select';
import { ScreenPermission } from '../../contexts/ScreenPermission';
import { nameOfPeriod, PERIOD_NAMES, periodsOn } from '../../domain/common/namedPeriods';
import { dateIn } from '../../domain/common/time';
import { type HistoryFilter, STATUS_FILTERS } from '../../domain/points/history';
import { TXN_TYPES } from '../../domain/points/points';
import { useNow } from '../../hooks/device/useNow';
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

export function HistoryFilters({ filter, onChange }: { filter: HistoryFilter; onChange: (filter: HistoryFilter) => void }) {
  const { t } = useTranslation();
  const [allMalls, staffMalls] = [useMall().malls, useStaffMalls()];
  const malls = use(ScreenPermission) ? staffMalls : allMalls;
  const today = dateIn(useNow(), useProgramme().timeZone);
  const periods = periodsOn(today);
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
        options={PERIOD_NAMES.map(value => ({ value, label: t(`points.filter.periods.${value}`) }))}
        value={nameOfPeriod(today, filter)}
        onChange={name => onChange({ ...filter, from: name && periods[name].from, to: name && periods[name].to })}
      />
    </ChipScroller>
  );
}
