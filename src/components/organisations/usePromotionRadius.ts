import { useUnitFormat } from '../../hooks/useUnitFormat';

const PROMOTION_RADIUS_M = 100_000;

/** Returns "100 km" or "62 mi", with a no-break space. */
export function usePromotionRadius(): string {
  const { metresPerLengthUnit, lengthUnit } = useUnitFormat();
  return `${Math.round(PROMOTION_RADIUS_M / metresPerLengthUnit)}\u00a0${lengthUnit}`;
}
