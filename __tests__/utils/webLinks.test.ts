import {
  formatHostName,
  optionalHttpsUrlSchema,
} from '../../src/utils/webLinks';

it.each([
  ['  ', null],
  [' www.example.com/entry ', 'https://www.example.com/entry'],
  ['https://löpning.example/a?b=c@d', 'https://löpning.example/a?b=c@d'],
])('parses %j to %j', (text, expectedUrl) => {
  expect(optionalHttpsUrlSchema.parse(text)).toBe(expectedUrl);
});

it.each(['http://example.com', 'example', 'my club.se', 'info@example.com'])(
  'rejects %j',
  text => {
    expect(optionalHttpsUrlSchema.safeParse(text).success).toBe(false);
  },
);

it('formats a URL as its host name without www', () => {
  expect(formatHostName('https://www.example.com/entry')).toBe('example.com');
});
