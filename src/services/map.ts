import type { ReactElement } from 'react';
import type { Coordinates } from '../api/generated';

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapMarker {
  /** Change the id when content changes: the phone draws each marker's content once. */
  id: string;
  coordinates: Coordinates;
  /** Centred on coordinates. */
  content: ReactElement;
  label: string;
  /** Without it, a press counts as a press on the map. */
  onPress?: () => void;
}

export interface MapLine {
  id: string;
  points: Coordinates[];
  isDashed?: boolean;
}

export interface MapViewProps {
  /** The map fits these bounds at first and whenever it gets a new object, so memoize it. */
  bounds: MapBounds;
  /** The edges that other views cover. */
  padding?: MapPadding;
  /** Later markers are drawn on top. */
  markers?: MapMarker[];
  lines?: MapLine[];
  isInteractive?: boolean;
  onPress?: (coordinates: Coordinates) => void;
  /** Receives the visible bounds after each move. */
  onBoundsChange?: (bounds: MapBounds) => void;
}
