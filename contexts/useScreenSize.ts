import { useWindowDimensions } from 'react-native';

export function useScreenSize() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    /** A small phone or large text: stack what would sit side by side. */
    isCramped: width / fontScale < 340,
    /** Text is so large that decoration beside it would break its words. */
    isTextHuge: width / fontScale < 240,
    isRoomy: width >= 600,
    /** There is room for two panes. */
    fitsTwoPanes: width >= 900,
  };
}
