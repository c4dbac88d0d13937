import {
  formatConversationTime,
  formatMessageDay,
} from '../../src/utils/messageDates';

beforeEach(() => jest.setSystemTime(new Date('2027-03-10T12:00')));

it.each([
  ['2027-03-10T00:05', '00:05'],
  ['2027-03-09T23:55', 'Yesterday'],
  ['2027-03-05T10:00', 'Friday'],
  ['2027-03-03T10:00', '3 Mar'],
  ['2026-12-24T10:00', '24 Dec 2026'],
])('formats the conversation time %s as %s', (timestamp, expectedText) => {
  expect(formatConversationTime(timestamp)).toBe(expectedText);
});

it.each([
  ['2027-03-10T00:05', 'Today'],
  ['2027-03-03T10:00', 'Wednesday 3 March'],
])('formats the day of %s as %s', (timestamp, expectedText) => {
  expect(formatMessageDay(timestamp)).toBe(expectedText);
});
