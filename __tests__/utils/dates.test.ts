import {
  formatDayName,
  formatElapsedTime,
  formatWallTime,
} from '../../src/utils/dates';

beforeEach(() => jest.setSystemTime(new Date('2027-03-09T23:30:00Z')));

it('formats the wall time of the timestamp, whatever its offset', () => {
  expect(formatWallTime('2027-03-10T18:30:00+13:00')).toBe('18:30');
});

it.each([
  ['2027-03-10T07:00:00+01:00', 'Today'],
  ['2027-03-10T07:00:00-05:00', 'Tomorrow'],
  ['2027-03-13T07:00:00+01:00', 'Saturday'],
])(
  'names the day of %s by the date at its offset',
  (timestamp, expectedName) => {
    expect(formatDayName(timestamp)).toBe(expectedName);
  },
);

it.each([
  ['2027-03-09T23:29:30Z', 'just now'],
  ['2027-03-09T21:10:00Z', '2 h ago'],
  ['2027-03-06T12:00:00Z', '3 d ago'],
])('formats the time since %s', (timestamp, expectedText) => {
  expect(formatElapsedTime(timestamp)).toBe(expectedText);
});
