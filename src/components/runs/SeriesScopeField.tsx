import type { SeriesScope } from '../../api/generated';
import { Field } from '../common/Field';
import { SegmentedControl } from '../common/SegmentedControl';

const SCOPE_OPTIONS: { value: SeriesScope; label: string }[] = [
  { value: 'this', label: 'This run' },
  { value: 'this_and_following', label: 'This and following' },
];

interface SeriesScopeFieldProps {
  label: string;
  hints: Record<SeriesScope, string>;
  value: SeriesScope;
  onChange: (scope: SeriesScope) => void;
}

export function SeriesScopeField({
  label,
  hints,
  value,
  onChange,
}: SeriesScopeFieldProps) {
  return (
    <Field label={label} hint={hints[value]}>
      <SegmentedControl
        label={label}
        options={SCOPE_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
