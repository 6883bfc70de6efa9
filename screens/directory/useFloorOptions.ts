import { useTranslation } from 'react-i18next';

export function useFloorOptions(floors: string[]) {
  const { t } = useTranslation();
  return floors.map(floor => ({ value: floor, label: t('common.floor', { floor }) }));
}
