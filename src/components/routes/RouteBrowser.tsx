import { useState } from 'react';
import { View } from 'react-native';
import type { RouteSummary } from '../../api/generated';
import {
  useLibraryRoutePagesInfiniteQuery,
  useOwnRoutePagesInfiniteQuery,
} from '../../api/routePages';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSearchArea } from '../../hooks/useSearchArea';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { layout } from '../../styles/layout';
import { interleaveAds } from '../ads/interleaveAds';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { useDialogs } from '../common/DialogProvider';
import { EmptyView } from '../common/EmptyView';
import { FloatingButton } from '../common/FloatingButton';
import { IconButton } from '../common/IconButton';
import { PaginatedList } from '../common/PaginatedList';
import { SearchField } from '../common/SearchField';
import { WidenAreaButton } from '../towns/WidenAreaButton';
import { QuotaBanner } from './QuotaBanner';
import {
  buildFilterParams,
  countFilters,
  formatFilters,
  NO_ROUTE_FILTERS,
  type RouteFilterName,
} from './routeFilters';
import { RouteFilterSheet } from './RouteFilterSheet';
import { RouteListItem, RouteListItemSkeleton } from './RouteListItem';
import { useRouteSources } from './useRouteSources';
import { useRouteUnlock } from './useRouteUnlock';

const FILTER_CHIPS: { name: RouteFilterName; label: string }[] = [
  { name: 'activities', label: 'Activity' },
  { name: 'distance', label: 'Distance' },
  { name: 'gain', label: 'Climb' },
];

interface RouteBrowserProps {
  /** Lists only the user's routes, without the chip that switches to the library. */
  isOwnOnly?: boolean;
  /** The screen that receives a new route. That screen has its own Draw and Import buttons. */
  returnTo?: 'PlanRun';
  /** Called for a pressed route once the user has access to it. */
  onOpen: (routeId: string) => void;
}

/** The searchable, filterable list of shared routes or of the user's own. */
export function RouteBrowser({
  isOwnOnly = false,
  returnTo,
  onOpen,
}: RouteBrowserProps) {
  const { unitSystem } = useUnitFormat();
  const { showMenu } = useDialogs();
  const sources = useRouteSources(returnTo);
  const area = useSearchArea();
  const { requestAccess, pendingRouteId } = useRouteUnlock();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(NO_ROUTE_FILTERS);
  const [isOwnList, setIsOwnList] = useState(isOwnOnly);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const appliedFilters = useDebouncedValue(filters);
  const params = {
    ...buildFilterParams(appliedFilters, unitSystem),
    query: useDebouncedValue(searchText.trim()) || undefined,
  };
  const libraryQuery = useLibraryRoutePagesInfiniteQuery(
    { ...area.params, ...params },
    { skip: isOwnList },
  );
  const ownQuery = useOwnRoutePagesInfiniteQuery(params, { skip: !isOwnList });
  const query = isOwnList ? ownQuery : libraryQuery;
  const hasRoutes = Boolean(query.currentData?.pages[0].items.length);
  const filterTexts = formatFilters(filters, unitSystem);

  async function handleRoutePress(route: RouteSummary): Promise<void> {
    if (await requestAccess(route)) {
      onOpen(route.id);
    }
  }

  function handleNewRoutePress(): void {
    showMenu('New route', sources);
  }

  function handleClearPress(): void {
    setSearchText('');
    setFilters(NO_ROUTE_FILTERS);
  }

  function renderEmptyView() {
    if (params.query || countFilters(appliedFilters) > 0) {
      return (
        <EmptyView
          icon="map-search-outline"
          title="No routes match"
          message="Try another place or name, or fewer filters."
        >
          <Button label="Clear search and filters" onPress={handleClearPress} />
        </EmptyView>
      );
    }
    return isOwnList ? (
      <EmptyView
        icon="map-marker-path"
        title="You have no routes yet"
        message="Draw one on the map, or import a GPX or TCX file. Your own routes are always free."
      >
        <Button label="New route" onPress={handleNewRoutePress} />
      </EmptyView>
    ) : (
      <EmptyView
        icon="map-search-outline"
        title="No routes here yet"
        message="Look a little farther out, or be the first to share one."
      >
        <WidenAreaButton />
        <Button
          variant="secondary"
          label="New route"
          onPress={handleNewRoutePress}
        />
      </EmptyView>
    );
  }

  return (
    <>
      <View style={[layout.row, layout.screenPadding]}>
        <SearchField
          placeholder="Search by place or name"
          value={searchText}
          onChangeText={setSearchText}
          style={layout.fill}
        />
        <IconButton
          variant="outlined"
          icon="tune-variant"
          label="Filters"
          badgeCount={countFilters(filters)}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      <ChipRow>
        {FILTER_CHIPS.map(({ name, label }) => (
          <Chip
            key={name}
            role="button"
            label={filterTexts[name] ?? label}
            accessibilityLabel={`${label}: ${filterTexts[name] ?? 'any'}`}
            isSelected={filterTexts[name] !== null}
            onPress={() => setIsSheetVisible(true)}
          />
        ))}
        {!isOwnOnly && (
          <Chip
            label="My routes"
            isSelected={isOwnList}
            onPress={() => setIsOwnList(!isOwnList)}
          />
        )}
      </ChipRow>
      <PaginatedList
        query={query}
        header={hasRoutes && !isOwnList ? <QuotaBanner /> : null}
        ItemSkeleton={RouteListItemSkeleton}
        emptyView={renderEmptyView()}
        renderItem={interleaveAds(route => (
          <RouteListItem
            route={route}
            isUnlocking={route.id === pendingRouteId}
            onPress={() => handleRoutePress(route)}
          />
        ))}
      />
      {hasRoutes && !returnTo && (
        <FloatingButton label="New route" onPress={handleNewRoutePress} />
      )}
      <RouteFilterSheet
        isVisible={isSheetVisible}
        filters={filters}
        onChange={setFilters}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
