import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;
const MIN_TWO_COLUMN_WIDTH = 640;
const MIN_LARGE_FONT_SCALE = 1.5;

interface FormFactor {
  isTablet: boolean;
  isLandscape: boolean;
  /** A phone held sideways. */
  isShort: boolean;
  /** Two columns fit at the user's text size. */
  isWide: boolean;
  hasLargeText: boolean;
}

export function useFormFactor(): FormFactor {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const isLandscape = width > height;
  return {
    isTablet,
    isLandscape,
    isShort: isLandscape && !isTablet,
    isWide: width >= MIN_TWO_COLUMN_WIDTH * Math.max(fontScale, 1),
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
  };
}
