import { useMemo, useState } from 'react';
import { useCountRunsQuery, type RunFilterName } from '../../api/generated';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSearchArea } from '../../hooks/useSearchArea';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { runFiltersApplied } from '../../store/runFiltersSlice';
import { radiusSelected } from '../../store/searchAreaSlice';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';
import { RadiusControl } from '../towns/RadiusControl';
import { FilterControl } from './FilterControl';
import { formatRunCount } from './filterLabels';
import { removeFilters, updateFilters } from './filterValues';

const COUNT_DELAY_MS = 150;

export interface FilterSheetContent {
  title: string;
  controls: (RunFilterName | 'radius')[];
}

export const ALL_FILTERS_CONTENT: FilterSheetContent = {
  title: 'Filters',
  controls: [
    'dates',
    'activities',
    'levels',
    'types',
    'radius',
    'weekdays',
    'times_of_day',
    'distance',
    'pace',
    'remaining_capacity',
    'own_groups',
  ],
};

interface RunFilterSheetProps {
  content: FilterSheetContent;
  onClose: () => void;
}

/** Edits a draft of the filters and counts its results. Mount it to open it. */
export function RunFilterSheet({ content, onClose }: RunFilterSheetProps) {
  const dispatch = useAppDispatch();
  const { params, originName } = useSearchArea();
  const [filters, setFilters] = useState(
    useAppSelector(state => state.runFilters),
  );
  const [radiusKm, setRadiusKm] = useState(params.radiusKm);
  const draft = useMemo(() => ({ ...filters, radiusKm }), [filters, radiusKm]);
  const countQuery = useCountRunsQuery({
    ...params,
    ...useDebouncedValue(draft, COUNT_DELAY_MS),
  });
  const runCount = countQuery.isError ? undefined : countQuery.data;

  function resetDraft(): void {
    const names = content.controls.filter(control => control !== 'radius');
    setFilters(removeFilters(filters, names));
  }

  function applyDraft(): void {
    dispatch(runFiltersApplied(filters));
    dispatch(radiusSelected(radiusKm));
    onClose();
  }

  return (
    <Sheet
      isVisible
      title={content.title}
      onClose={onClose}
      headerAction={<TextButton label="Reset" onPress={resetDraft} />}
      footer={
        <Button
          label={`Show ${runCount ? formatRunCount(runCount) : 'runs'}`}
          onPress={applyDraft}
        />
      }
    >
      {content.controls.map(control =>
        control === 'radius' ? (
          <RadiusControl
            key={control}
            label={`Distance from ${params.isAroundMe ? 'you' : originName}`}
            value={radiusKm}
            onChange={setRadiusKm}
          />
        ) : (
          <FilterControl
            key={control}
            name={control}
            filters={filters}
            onChange={changes =>
              setFilters(current => updateFilters(current, changes))
            }
          />
        ),
      )}
    </Sheet>
  );
}
