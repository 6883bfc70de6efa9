import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../../components/Chip';
import { OptionSheet } from '../../../components/form/Select';
import { ListRow } from '../../../components/ListRow';
import type { Place } from './usePlaces';

interface PlacePickerProps {
  purpose: 'near' | 'goingTo';
  options: Option<string>[];
  place: Place | undefined;
  onChange: (placeId: string) => void;
}

export function PlacePicker({ purpose, options, place, onChange }: PlacePickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`directory.plan.${purpose}`);
  const hint = t(`directory.plan.${purpose}Hint`);
  return (
    <>
      <ListRow
        aria-label={`${label}: ${place?.name ?? hint}`}
        icon={purpose === 'near' ? 'my-location' : 'place'}
        tone={purpose === 'near' ? 'success' : 'info'}
        title={place?.name ?? label}
        subtitle={place ? `${label} · ${t('common.floor', { floor: place.node.floor })}` : hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet isOpen title={label} options={options} value={place?.id} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
