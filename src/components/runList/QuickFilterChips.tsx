import type { RunFilterName } from '../../api/generated';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { runFiltersApplied } from '../../store/runFiltersSlice';
import { joinDetails } from '../../utils/text';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { FILTER_TITLES, formatFilterValue } from './filterLabels';
import { updateFilters } from './filterValues';
import type { FilterSheetContent } from './RunFilterSheet';

interface QuickFilter {
  /** The first name gives the chip its title. */
  names: RunFilterName[];
  /** The boolean that the chip toggles. Other chips open a sheet. */
  toggledField?: 'hasRemainingCapacity' | 'isFromOwnGroups';
}

const QUICK_FILTERS: QuickFilter[] = [
  { names: ['dates', 'weekdays', 'times_of_day'] },
  { names: ['activities'] },
  { names: ['levels'] },
  { names: ['types'] },
  { names: ['pace'] },
  { names: ['distance'] },
  { names: ['remaining_capacity'], toggledField: 'hasRemainingCapacity' },
  { names: ['own_groups'], toggledField: 'isFromOwnGroups' },
];

interface QuickFilterChipsProps {
  onOpenSheet: (content: FilterSheetContent) => void;
}

/** A chip for each filter. The active ones come first and show their values. */
export function QuickFilterChips({ onOpenSheet }: QuickFilterChipsProps) {
  const dispatch = useAppDispatch();
  const filters = useAppSelector(state => state.runFilters);
  const units = useUnitFormat();
  const chips = QUICK_FILTERS.map(quickFilter => ({
    ...quickFilter,
    title: FILTER_TITLES[quickFilter.names[0]],
    value: joinDetails(
      ...quickFilter.names.map(name => formatFilterValue(name, filters, units)),
    ),
  }));
  const activeChips = chips.filter(chip => chip.value);
  const inactiveChips = chips.filter(chip => !chip.value);

  return (
    // The key scrolls the row back to the active chips when their number changes.
    <ChipRow key={activeChips.length}>
      {[...activeChips, ...inactiveChips].map(
        ({ names, toggledField, title, value }) =>
          toggledField ? (
            <Chip
              key={title}
              label={title}
              isSelected={value !== ''}
              onPress={() =>
                dispatch(
                  runFiltersApplied(
                    updateFilters(filters, { [toggledField]: value === '' }),
                  ),
                )
              }
            />
          ) : (
            <Chip
              key={title}
              role="button"
              label={value || title}
              accessibilityLabel={`${title}: ${value || 'Any'}`}
              isSelected={value !== ''}
              onPress={() => onOpenSheet({ title, controls: names })}
            />
          ),
      )}
    </ChipRow>
  );
}
