import { computeTicks } from '../../../src/components/routes/chartScales';
import {
  buildFilterParams,
  formatRange,
  LAST_STOP_INDEX,
  NO_ROUTE_FILTERS,
  RANGE_SCALES,
} from '../../../src/components/routes/routeFilters';

it('sends no bounds for unbounded ranges', () => {
  expect(buildFilterParams(NO_ROUTE_FILTERS, 'metric')).toEqual({
    activities: [],
  });
});

it('converts imperial bounds to metres', () => {
  const filters = { activities: [], distance: [3, 5], gain: [0, 1] };

  expect(buildFilterParams(filters, 'imperial')).toMatchObject({
    minDistanceM: 8047,
    maxDistanceM: 16093,
    maxGainM: 30,
  });
});

it.each([
  [[2, 7], '5–25 km'],
  [[0, 7], 'Up to 25 km'],
  [[2, LAST_STOP_INDEX], '5 km or more'],
  [[0, LAST_STOP_INDEX], null],
])('formats the range %j as %s', (range, expectedText) => {
  expect(formatRange(range, RANGE_SCALES.metric.distance)).toBe(expectedText);
});

it.each([
  [8.2, [0, 2, 4, 6, 8]],
  [0.35, [0, 0.1, 0.2, 0.3]],
  [0, [0]],
])(
  'puts round ticks on a distance axis of length %s',
  (length, expectedTicks) => {
    expect(computeTicks(length)).toEqual(expectedTicks);
  },
);
