import { formatFilterValue } from '../../../src/components/runList/filterLabels';
import {
  buildLengthSteps,
  buildPaceSteps,
} from '../../../src/components/runList/rangeSteps';
import { createUnitFormat } from '../../../src/utils/units';

const METRIC = createUnitFormat('metric');
const IMPERIAL = createUnitFormat('imperial');

it.each([
  ['dates', {}, ''],
  ['dates', { datePreset: 'this_week' }, 'This week'],
  ['dates', { fromDate: '2027-03-09', toDate: '2027-03-09' }, '9 Mar'],
  ['dates', { fromDate: '2027-03-09', toDate: '2027-04-02' }, '9 Mar – 2 Apr'],
  ['activities', { activities: ['road', 'trail', 'hiking'] }, 'Road +2'],
  ['pace', { minPaceSecPerKm: 300, maxPaceSecPerKm: 345 }, '5:00–5:45 /km'],
  ['pace', { maxPaceSecPerKm: 345 }, '5:45 /km or faster'],
  ['pace', { minPaceSecPerKm: 345 }, '5:45 /km or slower'],
  ['distance', { minDistanceM: 7000, maxDistanceM: 9000 }, '7–9 km'],
  ['distance', { maxDistanceM: 10_000 }, 'Up to 10 km'],
])('formats the %s filter %j as "%s"', (name, filters, expectedText) => {
  expect(formatFilterValue(name, filters, METRIC)).toBe(expectedText);
});

it('has length steps of whole miles', () => {
  const filters = { minDistanceM: buildLengthSteps(IMPERIAL)[3] };

  expect(formatFilterValue('distance', filters, IMPERIAL)).toBe('3 mi or more');
});

it('labels pace steps in half minutes per mile', () => {
  const labels = buildPaceSteps(IMPERIAL).map(minPaceSecPerKm =>
    formatFilterValue('pace', { minPaceSecPerKm }, IMPERIAL),
  );

  expect(labels.filter(label => !/:[03]0 \/mi/.test(label))).toEqual([]);
});
