import { clusterPins } from '../../src/utils/pinClusters';

const PINS = [
  { lat: 57.707, lng: 11.967, resultCount: 12 },
  { lat: 57.656, lng: 12.014, resultCount: 3 },
];

it('sums the results of pins that overlap', () => {
  expect(clusterPins(PINS, 7).map(cluster => cluster.resultCount)).toEqual([
    15,
  ]);
});

it('keeps pins separate at a higher zoom', () => {
  expect(clusterPins(PINS, 13)).toHaveLength(2);
});
