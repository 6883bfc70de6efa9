import type { StyleProp, ViewStyle } from 'react-native';
import { CATEGORY_ICONS } from '../../components/Icon';
import { MediaImage } from '../../components/MediaImage';
import type { Promo } from '../../domain/promos/promo';

interface PromoArtworkProps {
  promo: Pick<Promo, 'imageKey' | 'memberOnly' | 'category'>;
  /** Staff also see artwork that is not public yet. */
  isForStaff?: boolean;
  style?: StyleProp<ViewStyle>;
}

const WIDE = { aspectRatio: 16 / 9 };

export function PromoArtwork({ promo, isForStaff, style }: PromoArtworkProps) {
  const icon = promo.category ? CATEGORY_ICONS[promo.category] : 'local-offer';
  return <MediaImage mediaKey={promo.imageKey} isPrivate={promo.memberOnly || isForStaff} fallbackIcon={icon} style={[WIDE, style]} />;
}
