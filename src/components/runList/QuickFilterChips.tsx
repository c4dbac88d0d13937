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

/** A chip opens a sheet or toggles a boolean. The first of its names gives it its title. */
type QuickFilter = { names: RunFilterName[] } & (
  | { sheetTitle: string }
  | { toggledField: 'hasRemainingCapacity' | 'isFromOwnGroups' }
);

const QUICK_FILTERS: QuickFilter[] = [
  {
    names: ['dates', 'weekdays', 'times_of_day'],
    sheetTitle: 'What suits you?',
  },
  { names: ['activities'], sheetTitle: 'What do you like?' },
  { names: ['levels'], sheetTitle: 'How hard?' },
  { names: ['types'], sheetTitle: 'What kind of run?' },
  { names: ['pace'], sheetTitle: 'How fast?' },
  { names: ['distance'], sheetTitle: 'How far?' },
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
        ({ names, title, value, ...chip }) =>
          'toggledField' in chip ? (
            <Chip
              key={title}
              label={title}
              isSelected={value !== ''}
              onPress={() =>
                dispatch(
                  runFiltersApplied(
                    updateFilters(filters, {
                      [chip.toggledField]: value === '',
                    }),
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
              onPress={() =>
                onOpenSheet({ title: chip.sheetTitle, controls: names })
              }
            />
          ),
      )}
    </ChipRow>
  );
}
