import { useNavigation } from '@react-navigation/native';
import type {
  Activity,
  DatePreset,
  SearchSuggestion,
} from '../../api/generated';
import { useSearchArea } from '../../hooks/useSearchArea';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  runFiltersApplied,
  type RunFilters,
} from '../../store/runFiltersSlice';
import { radiusSelected } from '../../store/searchAreaSlice';
import { Button } from '../common/Button';
import { EmptyView } from '../common/EmptyView';
import { formatFilterValue, formatRunCount } from './filterLabels';
import { listActiveFilters, removeFilters } from './filterValues';

const ACTIVITY_NOUNS: Record<Activity, string> = {
  road: 'road runs',
  trail: 'trail runs',
  nordic_walking: 'Nordic walks',
  hiking: 'hikes',
  track: 'track sessions',
  other: 'other activities',
};

const DATE_PHRASES: Record<DatePreset, string> = {
  today: 'today',
  this_week: 'this week',
  weekend: 'this weekend',
};

/** Names the search when a short phrase can, such as "No trail runs here today". */
function formatTitle(filters: RunFilters): string {
  const { activities, datePreset } = filters;
  const activity = activities?.length === 1 ? activities[0] : undefined;
  const namedFilterCount = [activity, datePreset].filter(Boolean).length;
  if (listActiveFilters(filters).length > namedFilterCount) {
    return 'No runs match your filters';
  }
  const noun = activity ? ACTIVITY_NOUNS[activity] : 'runs';
  return `No ${noun} here ${datePreset ? DATE_PHRASES[datePreset] : 'yet'}`;
}

interface EmptyRunListProps {
  suggestion: SearchSuggestion | null;
  hasPromotedRuns: boolean;
}

/** Offers the server's suggestion, which is known to have results, and planning a run. */
export function EmptyRunList({
  suggestion,
  hasPromotedRuns,
}: EmptyRunListProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const units = useUnitFormat();
  const filters = useAppSelector(state => state.runFilters);
  const currentRadiusKm = useSearchArea().params.radiusKm;

  function describeSuggestion({ radiusKm, removedFilters }: SearchSuggestion) {
    const radius = units.formatRadius(radiusKm);
    if (removedFilters.length === 0) {
      return {
        where: 'a little farther out',
        action: `Search within ${radius}`,
      };
    }
    if (radiusKm !== currentRadiusKm) {
      return {
        where: 'farther out without your filters',
        action: `Show all within ${radius}`,
      };
    }
    if (removedFilters.length > 1) {
      return { where: 'here without your filters', action: 'Clear filters' };
    }
    const value = formatFilterValue(removedFilters[0], filters, units);
    return { where: 'with one filter fewer', action: `Remove “${value}”` };
  }

  function formatMessage(): string {
    if (!suggestion) {
      return 'Try another town, or start a run and let others join you.';
    }
    const { runCount } = suggestion;
    const { where } = describeSuggestion(suggestion);
    return `There ${runCount.count === 1 ? 'is' : 'are'} ${formatRunCount(runCount)} ${where}, or you can start one and let others join you.`;
  }

  function applySuggestion({
    radiusKm,
    removedFilters,
  }: SearchSuggestion): void {
    dispatch(runFiltersApplied(removeFilters(filters, removedFilters)));
    dispatch(radiusSelected(radiusKm));
  }

  return (
    <EmptyView
      icon="map-search-outline"
      title={hasPromotedRuns ? 'No other runs here' : formatTitle(filters)}
      message={formatMessage()}
    >
      {suggestion && (
        <Button
          label={describeSuggestion(suggestion).action}
          onPress={() => applySuggestion(suggestion)}
        />
      )}
      <Button
        label="Plan a run"
        variant={suggestion ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('PlanRun')}
      />
    </EmptyView>
  );
}
