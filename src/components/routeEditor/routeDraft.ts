// The state of a route that is being drawn. Legs resolve one at a time, in the order of the taps.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Coordinates } from '../../api/generated';
import {
  computeDistanceM,
  computeProfile,
  computeRouteMetrics,
  type RouteMetrics,
  type TrackPoint,
} from '../../utils/routeMetrics';

// Positions closer than this count as the same position.
const MIN_DISTANCE_M = 5;

export interface LegFailure {
  message: string;
  /** The action that can resolve the leg, besides removing its waypoint. */
  remedy: 'retry' | 'straight' | null;
}

export interface Waypoint {
  id: number;
  coordinates: Coordinates;
  isStraight: boolean;
}

export interface ResolvedLeg {
  id: number;
  points: TrackPoint[];
}

export interface RouteDraft {
  start: Coordinates | null;
  legs: ResolvedLeg[];
  /** The waypoints after the last resolved leg. The first one is being requested or has failed. */
  pendingWaypoints: Waypoint[];
  /** The failure of the first pending waypoint. */
  failure: LegFailure | null;
  nextId: number;
}

interface DraftMeasurements {
  points: TrackPoint[];
  metrics: RouteMetrics;
  profile: number[] | null;
  hasLength: boolean;
}

export const EMPTY_DRAFT: RouteDraft = {
  start: null,
  legs: [],
  pendingWaypoints: [],
  failure: null,
  nextId: 1,
};

export const { reducer: reduceDraft, actions: draftActions } = createSlice({
  name: 'routeDraft',
  initialState: EMPTY_DRAFT,
  reducers: {
    waypointAdded(draft, { payload }: PayloadAction<Omit<Waypoint, 'id'>>) {
      if (draft.start === null) {
        draft.start = payload.coordinates;
      } else {
        draft.pendingWaypoints.push({ ...payload, id: draft.nextId++ });
      }
    },
    legResolved(draft, { payload }: PayloadAction<ResolvedLeg>) {
      if (draft.pendingWaypoints[0]?.id === payload.id) {
        draft.pendingWaypoints.shift();
        draft.legs.push(payload);
      }
    },
    legFailed(
      draft,
      { payload }: PayloadAction<{ id: number; failure: LegFailure }>,
    ) {
      if (draft.pendingWaypoints[0]?.id === payload.id) {
        draft.failure = payload.failure;
      }
    },
    failedLegRetried(draft) {
      draft.failure = null;
    },
    failedLegStraightened(draft) {
      draft.pendingWaypoints[0].isStraight = true;
      draft.failure = null;
    },
    failedWaypointRemoved(draft) {
      draft.pendingWaypoints.shift();
      draft.failure = null;
    },
    lastWaypointRemoved(draft) {
      if (draft.pendingWaypoints.length > 0) {
        draft.pendingWaypoints.pop();
      } else if (draft.legs.length > 0) {
        draft.legs.pop();
      } else {
        draft.start = null;
      }
      if (draft.pendingWaypoints.length === 0) {
        draft.failure = null;
      }
    },
    draftCleared: ({ nextId }) => ({ ...EMPTY_DRAFT, nextId }),
  },
});

export function isSamePosition(
  first: Coordinates,
  second: Coordinates,
): boolean {
  return computeDistanceM(first, second) < MIN_DISTANCE_M;
}

function getLegEnd({ points }: ResolvedLeg): Coordinates {
  return points[points.length - 1];
}

/** Returns the start and the end of each resolved leg, at their snapped positions. */
export function listResolvedPositions({
  start,
  legs,
}: RouteDraft): Coordinates[] {
  return start ? [legs[0]?.points[0] ?? start, ...legs.map(getLegEnd)] : [];
}

/** Concatenates legs without repeating the point that two consecutive legs share. */
function joinLegs(legs: ResolvedLeg[]): TrackPoint[] {
  return legs
    .flatMap(leg => leg.points)
    .filter(
      (point, index, points) =>
        point.lat !== points[index - 1]?.lat ||
        point.lng !== points[index - 1]?.lng,
    );
}

export function measureLegs(legs: ResolvedLeg[]): DraftMeasurements {
  const points = joinLegs(legs);
  const metrics = computeRouteMetrics(points);
  const hasLength = metrics.distanceM >= MIN_DISTANCE_M;
  return {
    points,
    metrics,
    profile: hasLength ? computeProfile(points) : null,
    hasLength,
  };
}

/** Returns the start, or null if the draft is empty or already ends at its start. */
export function findReturnTarget(draft: RouteDraft): Coordinates | null {
  const positions = [
    ...listResolvedPositions(draft),
    ...draft.pendingWaypoints.map(waypoint => waypoint.coordinates),
  ];
  const start = positions[0];
  const end = positions[positions.length - 1];
  return start && !isSamePosition(start, end)
    ? { lat: start.lat, lng: start.lng }
    : null;
}
