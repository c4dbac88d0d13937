import { ACTIVITY_OPTIONS } from '../../config/activities';
import { LEVEL_OPTIONS } from '../../config/levels';
import { Button } from '../common/Button';
import { MultiChipGroup } from '../common/ChipGroup';
import { Field } from '../common/Field';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';
import { NO_FILTERS, type DiscoverFilters } from './discoverFilters';

interface DiscoverFilterSheetProps {
  isVisible: boolean;
  filters: DiscoverFilters;
  hasLevel: boolean;
  onChange: (filters: DiscoverFilters) => void;
  onClose: () => void;
}

export function DiscoverFilterSheet({
  isVisible,
  filters,
  hasLevel,
  onChange,
  onClose,
}: DiscoverFilterSheetProps) {
  return (
    <Sheet
      title="Filters"
      isVisible={isVisible}
      onClose={onClose}
      headerAction={
        <TextButton label="Reset" onPress={() => onChange(NO_FILTERS)} />
      }
      footer={<Button label="Show results" onPress={onClose} />}
    >
      <Field label="Activity">
        <MultiChipGroup
          options={ACTIVITY_OPTIONS}
          values={filters.activities}
          onChange={activities => onChange({ ...filters, activities })}
        />
      </Field>
      {hasLevel && (
        <Field label="Level">
          <MultiChipGroup
            options={LEVEL_OPTIONS}
            values={filters.levels}
            onChange={levels => onChange({ ...filters, levels })}
          />
        </Field>
      )}
    </Sheet>
  );
}
