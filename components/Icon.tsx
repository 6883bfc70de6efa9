import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useTheme } from '../contexts/ThemeContext';
import type { Category } from '../domain/common/category';
import type { ColorName } from '../utils/theme';

/** Write a name out whole: the web app's font holds the icons that the source names. */
export type IconName = keyof typeof MaterialIcons.glyphMap;

export const CATEGORY_ICONS: Record<Category, IconName> = {
  home_living: 'chair',
  fashion: 'checkroom',
  lifestyle: 'spa',
  kids: 'toys',
  entertainment: 'local-activity',
  culinary: 'restaurant',
};

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color = 'textSecondary' }: { name: IconName; size?: number; color?: ColorName }) {
  return <MaterialIcons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
