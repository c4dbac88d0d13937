import type { ReactElement } from 'react';
import type { RunFilterName } from '../../api/generated';
import { ACTIVITY_OPTIONS } from '../../config/activities';
import { LEVEL_OPTIONS } from '../../config/levels';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import type { RunFilters } from '../../store/runFiltersSlice';
import { MultiChipGroup, type Option } from '../common/ChipGroup';
import { Field } from '../common/Field';
import { RangeSlider } from '../common/RangeSlider';
import { SwitchRow } from '../common/SwitchRow';
import { DateFilter } from './DateFilter';
import { FILTER_TITLES, formatFilterValue } from './filterLabels';
import { RUN_TYPE_OPTIONS, TIME_OF_DAY_OPTIONS } from './filterOptions';
import { buildLengthSteps, buildPaceSteps } from './rangeSteps';
import { WeekdayPicker } from './WeekdayPicker';

interface FilterControlProps {
  name: RunFilterName;
  filters: RunFilters;
  onChange: (changes: RunFilters) => void;
}

/** The labelled control of one filter. */
export function FilterControl({
  name,
  filters,
  onChange,
}: FilterControlProps): ReactElement {
  const units = useUnitFormat();
  const label = FILTER_TITLES[name];
  const rangeText = formatFilterValue(name, filters, units) || 'Any';

  function renderChips<Value>(
    options: Option<Value>[],
    values: Value[] | null | undefined,
    buildChanges: (values: Value[]) => RunFilters,
  ): ReactElement {
    return (
      <Field label={label}>
        <MultiChipGroup
          options={options}
          values={values ?? []}
          onChange={newValues => onChange(buildChanges(newValues))}
        />
      </Field>
    );
  }

  switch (name) {
    case 'dates':
      return <DateFilter label={label} filters={filters} onChange={onChange} />;
    case 'weekdays':
      return (
        <Field label={label}>
          <WeekdayPicker
            values={filters.weekdays ?? []}
            onChange={weekdays => onChange({ weekdays })}
          />
        </Field>
      );
    case 'times_of_day':
      return renderChips(
        TIME_OF_DAY_OPTIONS,
        filters.timesOfDay,
        timesOfDay => ({ timesOfDay }),
      );
    case 'activities':
      return renderChips(ACTIVITY_OPTIONS, filters.activities, activities => ({
        activities,
      }));
    case 'levels':
      return renderChips(LEVEL_OPTIONS, filters.levels, levels => ({ levels }));
    case 'types':
      return renderChips(RUN_TYPE_OPTIONS, filters.types, types => ({ types }));
    case 'pace':
      return (
        <RangeSlider
          label={label}
          valueText={rangeText}
          steps={buildPaceSteps(units)}
          value={{
            minimum: filters.minPaceSecPerKm,
            maximum: filters.maxPaceSecPerKm,
          }}
          onChange={({ minimum, maximum }) =>
            onChange({ minPaceSecPerKm: minimum, maxPaceSecPerKm: maximum })
          }
        />
      );
    case 'distance':
      return (
        <RangeSlider
          label={label}
          valueText={rangeText}
          steps={buildLengthSteps(units)}
          value={{
            minimum: filters.minDistanceM,
            maximum: filters.maxDistanceM,
          }}
          onChange={({ minimum, maximum }) =>
            onChange({ minDistanceM: minimum, maxDistanceM: maximum })
          }
        />
      );
    case 'remaining_capacity':
      return (
        <SwitchRow
          title={label}
          subtitle="Hide runs that are full"
          value={filters.hasRemainingCapacity ?? false}
          onChange={hasRemainingCapacity => onChange({ hasRemainingCapacity })}
        />
      );
    case 'own_groups':
      return (
        <SwitchRow
          title={label}
          subtitle="Only runs of the groups you belong to"
          value={filters.isFromOwnGroups ?? false}
          onChange={isFromOwnGroups => onChange({ isFromOwnGroups })}
        />
      );
  }
}
