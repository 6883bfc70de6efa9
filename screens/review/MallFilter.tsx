import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../components/Chip';
import { useStaffMalls } from '../../hooks/malls/useMall';

export function MallFilter({ mallId, onChange }: { mallId?: string; onChange: (mallId?: string) => void }) {
  const { t } = useTranslation();
  const malls = useStaffMalls();
  if (malls.length < 2) return null;
  const options = [{ value: undefined, label: t('review.filter.allMalls') }, ...malls.map(({ id, name }) => ({ value: id, label: name }))];
  return <ChipRow label={t('review.filter.mall')} options={options} value={mallId} onChange={onChange} />;
}
