import Leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapLine, MapMarker, MapViewProps } from '../../src/services/map';
import type { Palette } from '../../src/styles/colors';
import { useAppTheme } from '../../src/styles/theme';

const CONTAINER_STYLE = { position: 'absolute', inset: 0, zIndex: 0 } as const;
const MARKER_STYLE = {
  position: 'absolute',
  transform: 'translate(-50%, -50%)',
} as const;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
// Leaflet adds a marker's y position in pixels to its z-index.
const MARKER_Z_INDEX_STEP = 1000;
const STREET_PANE = 'tilePane';
const STREET_BOUNDS = Leaflet.latLngBounds([57.66, 11.88], [57.75, 12.05]);

/** Draws the demo region's streets and trails, with widths that follow the zoom level. */
async function drawStreets(
  map: Leaflet.Map,
  layers: Leaflet.LayerGroup,
  colors: Palette,
): Promise<void> {
  const { default: linesByKind } = await import('virtual:demo-streets');
  const renderer = Leaflet.canvas({ pane: STREET_PANE });
  const styles = [
    { lines: linesByKind.trails, color: colors.mapTrail, widthM: 7 },
    { lines: linesByKind.streets, color: colors.mapRoad, widthM: 15 },
    { lines: linesByKind.roads, color: colors.mapRoad, widthM: 30 },
  ];
  for (const { lines, color, widthM } of styles) {
    const computeWeight = () =>
      Math.min(
        Math.max(widthM * 2 ** (map.getZoom() - 16.3), widthM / 25),
        widthM / 3,
      );
    const layer = Leaflet.polyline(lines, {
      renderer,
      color,
      weight: computeWeight(),
      interactive: false,
    });
    map.on('zoomend', () => layer.setStyle({ weight: computeWeight() }));
    layers.addLayer(layer);
  }
}

/** The browser's stand-in for the Google map. */
export function LeafletMapView({
  bounds,
  padding = NO_PADDING,
  markers = [],
  lines = [],
  isInteractive = true,
  onPress,
  onBoundsChange,
}: MapViewProps) {
  const { colors } = useAppTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const [hasStreets, setHasStreets] = useState(true);

  const handleClick = useEffectEvent(({ latlng }: Leaflet.LeafletMouseEvent) =>
    onPress?.({ lat: latlng.lat, lng: latlng.lng }),
  );
  const handleMove = useEffectEvent((visible: Leaflet.LatLngBounds) => {
    setHasStreets(visible.intersects(STREET_BOUNDS));
    onBoundsChange?.({
      south: visible.getSouth(),
      west: visible.getWest(),
      north: visible.getNorth(),
      east: visible.getEast(),
    });
  });
  const fitBounds = useEffectEvent((leafletMap: Leaflet.Map) =>
    leafletMap.fitBounds(
      [
        [bounds.south, bounds.west],
        [bounds.north, bounds.east],
      ],
      {
        animate: false,
        paddingTopLeft: [padding.left, padding.top],
        paddingBottomRight: [padding.right, padding.bottom],
      },
    ),
  );

  useEffect(() => {
    const leafletMap = Leaflet.map(containerRef.current!, {
      zoomControl: false,
      attributionControl: false,
      doubleClickZoom: false,
      keyboard: false,
      trackResize: false,
      zoomSnap: 0,
      maxZoom: 18,
      dragging: isInteractive,
      scrollWheelZoom: isInteractive,
      touchZoom: isInteractive,
    });
    leafletMap.on('click', event => handleClick(event));
    leafletMap.on('moveend', () => handleMove(leafletMap.getBounds()));
    // The map exists for React once its container has a size to fit the bounds to.
    const observer = new ResizeObserver(([{ contentRect }]) => {
      if (contentRect.height > 0) {
        leafletMap.invalidateSize();
        setMap(leafletMap);
      }
    });
    observer.observe(containerRef.current!);
    return () => {
      observer.disconnect();
      leafletMap.remove();
    };
  }, [isInteractive]);

  useEffect(() => {
    if (map) {
      fitBounds(map);
    }
  }, [map, bounds]);

  useEffect(() => {
    if (!map) {
      return undefined;
    }
    const layers = Leaflet.layerGroup().addTo(map);
    drawStreets(map, layers, colors);
    return () => {
      layers.remove();
    };
  }, [map, colors]);

  return (
    <>
      <div
        ref={containerRef}
        role="group"
        aria-label="Map"
        style={{ ...CONTAINER_STYLE, background: colors.mapLand }}
      />
      {!hasStreets && (
        <div
          className="map-caption"
          style={{ color: colors.onSurfaceVariant, bottom: padding.bottom }}
        >
          The preview has no streets here
        </div>
      )}
      {map &&
        lines.map(line => <LeafletLine key={line.id} map={map} line={line} />)}
      {map &&
        markers.map((marker, index) => (
          <LeafletMarker
            key={marker.id}
            map={map}
            marker={marker}
            index={index}
          />
        ))}
    </>
  );
}

function LeafletLine({
  map,
  line: { points, isDashed },
}: {
  map: Leaflet.Map;
  line: MapLine;
}) {
  const color = useAppTheme().colors.accentForeground;
  useEffect(() => {
    const layer = Leaflet.polyline(points, {
      color,
      weight: 4,
      dashArray: isDashed ? '6 9' : undefined,
      interactive: false,
    }).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, points, isDashed, color]);
  return null;
}

function LeafletMarker({
  map,
  marker,
  index,
}: {
  map: Leaflet.Map;
  marker: MapMarker;
  index: number;
}) {
  const [element] = useState(() => document.createElement('div'));
  const { lat, lng } = marker.coordinates;
  const isPressable = marker.onPress !== undefined;
  const handleClick = useEffectEvent(() => marker.onPress?.());

  useEffect(() => {
    const icon = Leaflet.divIcon({
      html: element,
      className: '',
      iconSize: [0, 0],
    });
    const layer = Leaflet.marker([lat, lng], {
      icon,
      keyboard: false,
      interactive: isPressable,
      zIndexOffset: index * MARKER_Z_INDEX_STEP,
    }).addTo(map);
    layer.on('click', () => handleClick());
    return () => {
      layer.remove();
    };
  }, [map, element, lat, lng, isPressable, index]);

  return createPortal(
    <div
      role={isPressable ? 'button' : 'img'}
      aria-label={marker.label}
      style={MARKER_STYLE}
    >
      {marker.content}
    </div>,
    element,
  );
}
