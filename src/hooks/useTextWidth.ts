import { useWindowDimensions } from 'react-native';

/** Returns the window's width divided by its font scale, so that large text counts as a narrow window. */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
