import { useWindowDimensions } from 'react-native';

export function useResponsive() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    /** A small phone or large text: stack what would sit side by side. */
    isCramped: width / fontScale < 340,
    /** Text is so large that decoration beside it would break its words. */
    isTextHuge: width / fontScale < 240,
    isTablet: width >= 600,
    /** There is room for two panes. */
    isWide: width >= 900,
  };
}
