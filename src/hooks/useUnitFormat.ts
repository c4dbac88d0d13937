import { useAppSelector } from '../store/hooks';
import { createUnitFormat, type UnitFormat } from '../utils/units';

const UNIT_FORMATS = {
  metric: createUnitFormat('metric'),
  imperial: createUnitFormat('imperial'),
};

/** Returns the formatters for the user's units. Every length, pace and climb goes through them. */
export function useUnitFormat(): UnitFormat {
  return UNIT_FORMATS[useAppSelector(state => state.preferences.unitSystem)];
}
