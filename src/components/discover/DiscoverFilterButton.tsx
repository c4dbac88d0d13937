import { useState } from 'react';
import type { Activity } from '../../api/generated';
import { ACTIVITY_OPTIONS } from '../../config/activities';
import { LEVEL_OPTIONS } from '../../config/levels';
import { Button } from '../common/Button';
import { MultiChipGroup } from '../common/ChipGroup';
import { Field } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';

export interface DiscoverFilters {
  activities: Activity[];
  levels: number[];
}

export const NO_FILTERS: DiscoverFilters = { activities: [], levels: [] };

export function countFilters({ activities, levels }: DiscoverFilters): number {
  return Number(activities.length > 0) + Number(levels.length > 0);
}

interface DiscoverFilterButtonProps {
  filters: DiscoverFilters;
  hasLevel: boolean;
  isOverMap: boolean;
  onChange: (filters: DiscoverFilters) => void;
}

export function DiscoverFilterButton({
  filters,
  hasLevel,
  isOverMap,
  onChange,
}: DiscoverFilterButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="tune-variant"
        label="Filters"
        variant={isOverMap ? 'floating' : 'outlined'}
        badgeCount={countFilters(filters)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title="Filters"
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        headerAction={
          <TextButton label="Reset" onPress={() => onChange(NO_FILTERS)} />
        }
        footer={
          <Button label="Show results" onPress={() => setIsOpen(false)} />
        }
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
    </>
  );
}
