import { useUnitFormat } from '../../hooks/useUnitFormat';

const PROMOTION_RADIUS_KM = 100;

/** Returns "100 km" or "62 mi", with a no-break space. */
export function usePromotionRadius(): string {
  const { formatRadius } = useUnitFormat();
  return formatRadius(PROMOTION_RADIUS_KM).replace(' ', '\u00a0');
}
