import { SEARCH_RADII_KM } from '../../config/searchRadii';
import { useSearchArea } from '../../hooks/useSearchArea';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { useAppDispatch } from '../../store/hooks';
import { radiusSelected } from '../../store/searchAreaSlice';
import { Button } from '../common/Button';

/** Selects the next larger radius. Renders nothing at the largest one. */
export function WidenAreaButton() {
  const dispatch = useAppDispatch();
  const { params } = useSearchArea();
  const { formatRadius } = useUnitFormat();
  const nextRadiusKm = SEARCH_RADII_KM.find(
    radiusKm => radiusKm > params.radiusKm,
  );
  if (nextRadiusKm === undefined) {
    return null;
  }
  return (
    <Button
      label={`Search within ${formatRadius(nextRadiusKm)}`}
      onPress={() => dispatch(radiusSelected(nextRadiusKm))}
    />
  );
}
