import { formatUserNames } from '../../src/utils/userNames';

it.each([
  [['Ann'], 'Ann'],
  [['Ann', 'Bo'], 'Ann and Bo'],
  [['Ann', 'Bo', 'Cy'], 'Ann, Bo and Cy'],
  [['Ann', 'Bo', 'Cy', 'Di'], 'Ann, Bo and 2 others'],
])('formats %j with at most three names', (names, expectedText) => {
  const users = names.map(displayName => ({ displayName }));

  expect(formatUserNames(users, 3)).toBe(expectedText);
});
