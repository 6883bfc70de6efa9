import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import type { ZoomViewProps } from './zoomTypes';

// The only import of the gesture and animation libraries, which keeps them out of the web's first load.
export const loadZoomSurface = async () => ({ default: (await import('./ZoomSurface')).ZoomSurface });
const ZoomSurface = lazy(loadZoomSurface);

/** Fills its parent. Pinch, drag, wheel, double tap and two buttons zoom and move the content. */
export function ZoomView(props: ZoomViewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const spinner = (
    <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} style={StyleSheet.absoluteFill} />
  );
  return (
    <Suspense fallback={spinner}>
      <ZoomSurface {...props} />
    </Suspense>
  );
}
