import {
  formatPrice,
  formatPriceInput,
  parsePriceCents,
} from '../../src/utils/prices';

it.each([
  ['49,90', 4990],
  ['49.90', 4990],
  ['49,9', 4990],
  [' 49 ', 4900],
  ['49.', 4900],
  [',50', 50],
  ['19.99', 1999],
  ['0', 0],
  ['1 200', 120_000],
  ['1\u202f200,50', 120_050],
  ['1.200', 120_000],
  ['1,200', 120_000],
  ['1.200,50', 120_050],
  ['1,200.50', 120_050],
  ['1’200.50', 120_050],
  ['1.000.000', 100_000_000],
  ['450:-', 45_000],
  ['450,-', 45_000],
])('parses %j as %d cents', (text, expectedCents) => {
  expect(parsePriceCents(text)).toBe(expectedCents);
});

it.each([
  '',
  ',',
  '-5',
  '1e3',
  '€49',
  '49 90',
  '0.500',
  '1234.567',
  '1.200.50',
  '1.200,500',
  '12,34,56',
])('refuses %j', text => {
  expect(parsePriceCents(text)).toBeNaN();
});

it.each([
  [4990, 'EUR', '€49.90'],
  [120_000, 'SEK', '1,200 SEK'],
  [100_000_000, 'USD', '$1,000,000'],
  [0, 'SEK', 'Free'],
])('formats %d cents of %s as %s', (priceCents, currency, expectedText) => {
  expect(formatPrice({ priceCents, currency })).toBe(expectedText);
});

it.each([5, 4990, 120_000, 99_999_999])(
  'parses the field text of %d cents back',
  priceCents => {
    expect(parsePriceCents(formatPriceInput(priceCents))).toBe(priceCents);
  },
);
