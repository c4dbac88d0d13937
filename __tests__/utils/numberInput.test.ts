import {
  parseDecimal,
  parseMinutesAndSeconds,
} from '../../src/utils/numberInput';

it.each(['5:30', '5.30', '5,30', "5'30", '5 30', '530', '05:30', ' 5:30 /km'])(
  'parses the pace %j as 330 seconds',
  text => expect(parseMinutesAndSeconds(text, '/km')).toBe(330),
);

it.each([
  ['5', 300],
  ['12', 720],
  ['1030', 630],
])('parses the pace %j as %i seconds', (text, expectedSec) =>
  expect(parseMinutesAndSeconds(text, '/km')).toBe(expectedSec),
);

it.each(['5.5', '5:60', '-5:30', 'fast', '5:30 /mi', ''])(
  'rejects the pace %j',
  text => expect(parseMinutesAndSeconds(text, '/km')).toBeNaN(),
);

it.each(['8.5', '8,5', ' 8,50 ', '8.5km', '8,5 KM'])(
  'parses the length %j as 8.5',
  text => expect(parseDecimal(text, 'km')).toBe(8.5),
);

it.each(['8,5,1', '1e3', '-8', '8 mi', 'km', ''])(
  'rejects the length %j',
  text => expect(parseDecimal(text, 'km')).toBeNaN(),
);
