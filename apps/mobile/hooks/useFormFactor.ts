import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;

interface FormFactor {
  isTablet: boolean;
  isLandscape: boolean;
  /** A phone held sideways. */
  isShort: boolean;
}

export function useFormFactor(): FormFactor {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const isLandscape = width > height;
  return { isTablet, isLandscape, isShort: isLandscape && !isTablet };
}
