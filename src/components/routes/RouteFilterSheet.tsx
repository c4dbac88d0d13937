import { ACTIVITY_OPTIONS } from '../../config/activities';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { Button } from '../common/Button';
import { MultiChipGroup } from '../common/ChipGroup';
import { Field } from '../common/Field';
import { RangeSlider } from '../common/RangeSlider';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';
import {
  formatRange,
  LAST_STOP_INDEX,
  NO_ROUTE_FILTERS,
  RANGE_SCALES,
  type RangeScale,
  type RouteFilters,
  type StopRange,
} from './routeFilters';

interface ScaleSliderProps {
  label: string;
  scale: RangeScale;
  value: StopRange;
  onChange: (value: StopRange) => void;
}

function ScaleSlider({ label, scale, value, onChange }: ScaleSliderProps) {
  return (
    <RangeSlider
      label={label}
      valueText={formatRange(value, scale) ?? 'Any'}
      steps={scale.stops.map((_, index) => index)}
      value={{ minimum: value[0], maximum: value[1] }}
      onChange={({ minimum, maximum }) =>
        onChange([minimum ?? 0, maximum ?? LAST_STOP_INDEX])
      }
    />
  );
}

interface RouteFilterSheetProps {
  isVisible: boolean;
  filters: RouteFilters;
  onChange: (filters: RouteFilters) => void;
  onClose: () => void;
}

/** Changes apply at once, to the list behind the sheet. */
export function RouteFilterSheet({
  isVisible,
  filters,
  onChange,
  onClose,
}: RouteFilterSheetProps) {
  const scales = RANGE_SCALES[useUnitFormat().unitSystem];
  return (
    <Sheet
      title="Filters"
      isVisible={isVisible}
      onClose={onClose}
      headerAction={
        <TextButton label="Reset" onPress={() => onChange(NO_ROUTE_FILTERS)} />
      }
      footer={<Button label="Show routes" onPress={onClose} />}
    >
      <Field label="Activity">
        <MultiChipGroup
          options={ACTIVITY_OPTIONS}
          values={filters.activities}
          onChange={activities => onChange({ ...filters, activities })}
        />
      </Field>
      <ScaleSlider
        label="Distance"
        scale={scales.distance}
        value={filters.distance}
        onChange={distance => onChange({ ...filters, distance })}
      />
      <ScaleSlider
        label="Climb"
        scale={scales.gain}
        value={filters.gain}
        onChange={gain => onChange({ ...filters, gain })}
      />
    </Sheet>
  );
}
