import type { RadiusKm } from '../../api/generated';
import { SEARCH_RADII_KM } from '../../config/searchRadii';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { Field } from '../common/Field';
import { SegmentedControl } from '../common/SegmentedControl';

interface RadiusControlProps {
  label: string;
  value: RadiusKm;
  onChange: (radiusKm: RadiusKm) => void;
}

export function RadiusControl({ label, value, onChange }: RadiusControlProps) {
  const { formatRadius } = useUnitFormat();
  const options = SEARCH_RADII_KM.map(radiusKm => ({
    value: radiusKm,
    label: formatRadius(radiusKm),
  }));
  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
