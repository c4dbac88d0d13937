import { createUnitFormat } from '../../src/utils/units';

it.each([
  ['metric', '8.2 km', '5:45 /km', '64 m'],
  ['imperial', '5.1 mi', '9:15 /mi', '210 ft'],
])('formats %s units', (unitSystem, ...expectedTexts) => {
  const units = createUnitFormat(unitSystem);

  expect([
    units.formatLength(8200),
    units.formatPace(345),
    units.formatElevation(64),
  ]).toEqual(expectedTexts);
});

it('carries rounded seconds into the minutes', () => {
  expect(createUnitFormat('metric').formatPace(359.7)).toBe('6:00 /km');
});
