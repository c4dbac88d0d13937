import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import {
  useListDiscoverPinsQuery,
  type Coordinates,
  type DiscoverPin,
  type ListDiscoverPinsApiArg,
} from '../../api/generated';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useServices } from '../../services';
import type { MapBounds, MapMarker } from '../../services/map';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { useAppTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import {
  computeBoundsAround,
  computeBoundsOfPoints,
} from '../../utils/mapBounds';
import {
  clusterPins,
  computeZoom,
  type PinCluster,
} from '../../utils/pinClusters';
import { formatCount } from '../../utils/text';
import { IconButton } from '../common/IconButton';
import { MapPin } from '../common/MapPin';
import { PositionDot } from '../common/PositionDot';
import { StaleDataBanner } from '../common/StaleDataBanner';
import { MapMessage } from './MapMessage';
import { PinResults } from './PinResults';
import { SEGMENTS } from './segments';

const NEIGHBOURHOOD_RADIUS_M = 2500;
const MAP_PADDING = {
  top: 56,
  right: spacing.lg,
  bottom: 150,
  left: spacing.lg,
};

interface DiscoverMapProps extends PropsWithChildren {
  search: ListDiscoverPinsApiArg;
  origin: Coordinates;
}

/** Returns bounds that show every pin and the neighbourhood of origin. */
function computeOverviewBounds(
  origin: Coordinates,
  pins: DiscoverPin[] = [],
): MapBounds {
  const { south, west, north, east } = computeBoundsAround(
    origin,
    NEIGHBOURHOOD_RADIUS_M,
  );
  return computeBoundsOfPoints([
    { lat: south, lng: west },
    { lat: north, lng: east },
    ...pins,
  ]);
}

/** children float over the map. */
export function DiscoverMap({ search, origin, children }: DiscoverMapProps) {
  const { MapView } = useServices();
  const { isDark } = useAppTheme();
  const { width } = useWindowDimensions();
  const position = useAppSelector(state => state.location.position);
  const query = useListDiscoverPinsQuery(search);
  useRefetchOnFocus(query);
  const pins = query.currentData;
  const { singular, plural, icon } = SEGMENTS[search.segment];

  const overviewBounds = useMemo(
    () => computeOverviewBounds(origin, pins),
    [origin, pins],
  );
  // A zoom applies only to the pins that it was made on.
  const [focus, setFocus] = useState<{
    pins?: DiscoverPin[];
    bounds: MapBounds;
  } | null>(null);
  const [pressedPin, setPressedPin] = useState<DiscoverPin | null>(null);
  const bounds = focus && focus.pins === pins ? focus.bounds : overviewBounds;
  const selectedPin = pins?.find(
    pin => pin.lat === pressedPin?.lat && pin.lng === pressedPin.lng,
  );
  const [zoom, setZoom] = useState(() => computeZoom(bounds, width));
  const clusters = useMemo(() => clusterPins(pins ?? [], zoom), [pins, zoom]);

  function buildMarker({
    coordinates,
    resultCount,
    pins: memberPins,
  }: PinCluster): MapMarker {
    const isSinglePin = memberPins.length === 1;
    const isSelected = isSinglePin && memberPins[0] === selectedPin;
    return {
      id: [
        search.segment,
        coordinates.lat,
        coordinates.lng,
        resultCount,
        isSelected,
        isDark,
      ].join(),
      coordinates,
      label: formatCount(resultCount, singular, plural),
      content: (
        <MapPin
          symbol={resultCount > 1 ? resultCount : icon}
          isSelected={isSelected}
        />
      ),
      onPress: () =>
        isSinglePin
          ? setPressedPin(memberPins[0])
          : setFocus({ pins, bounds: computeBoundsOfPoints(memberPins) }),
    };
  }

  function renderFooter(): ReactElement {
    if (selectedPin) {
      return (
        <PinResults
          key={[search.segment, selectedPin.lat, selectedPin.lng].join()}
          search={search}
          pin={selectedPin}
        />
      );
    }
    if (!pins) {
      return query.error && !query.isFetching ? (
        <MapMessage
          message={getErrorMessage(query.error)}
          onRetry={query.refetch}
        />
      ) : (
        <MapMessage message={`Looking for ${plural}…`} />
      );
    }
    const resultCount = pins.reduce((sum, pin) => sum + pin.resultCount, 0);
    return (
      <MapMessage
        message={
          resultCount === 0
            ? `No ${plural} here. Try a wider area or fewer filters.`
            : `${formatCount(resultCount, singular, plural)} in this area. Tap a pin.`
        }
      />
    );
  }

  const positionMarkers: MapMarker[] = position
    ? [
        {
          id: 'position',
          coordinates: position,
          label: 'Your position',
          content: <PositionDot />,
        },
      ]
    : [];
  return (
    <View style={layout.fill}>
      {pins && <StaleDataBanner query={query} />}
      <View style={layout.fill}>
        <MapView
          bounds={bounds}
          padding={MAP_PADDING}
          markers={[...positionMarkers, ...clusters.map(buildMarker)]}
          onPress={() => setPressedPin(null)}
          onBoundsChange={visibleBounds =>
            setZoom(computeZoom(visibleBounds, width))
          }
        />
        {children}
        <View style={styles.footer}>
          <View style={styles.recentre}>
            <IconButton
              icon="crosshairs-gps"
              label={position ? 'Centre on my position' : 'Centre on the town'}
              variant="floating"
              onPress={() =>
                setFocus({
                  pins,
                  bounds: computeBoundsAround(
                    position ?? origin,
                    NEIGHBOURHOOD_RADIUS_M,
                  ),
                })
              }
            />
          </View>
          {renderFooter()}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.lg,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  recentre: { alignSelf: 'flex-end', marginRight: spacing.lg },
});
